import type { Json } from '../api';
import { type Expectations, inBranch } from '../attempts';

export default (r: Json): Expectations => ({
  'GET /home': ['coma', {}, inBranch(r)],
  'GET /collections': ['oma', {}, inBranch(r)],
  'GET /attention': ['ma', {}],
  'GET /reports/portfolio': ['ma', {}, inBranch(r)],
  'GET /reports/trial-balance': ['ma', {}],
  'GET /reports/earnings': ['ma', {}, inBranch(r)],
  'GET /books/closing': ['ma', {}],
  'POST /books/close': ['a', { body: { through: '2027-01-10' } }],
  'GET /reports/portfolio.csv': ['ma', {}, inBranch(r)],
});
