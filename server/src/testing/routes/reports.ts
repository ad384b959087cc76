import type { Json } from '../api';
import { type Expectations, inBranch } from '../attempts';

export default (r: Json): Expectations => ({
  'GET /home': ['coma', {}, inBranch(r)],
  'GET /collections': ['oma', {}, inBranch(r)],
  'GET /attention': ['ma', {}],
  'GET /reports/portfolio': ['ma', {}, inBranch(r)],
  'GET /reports/portfolio.csv': ['ma', {}, inBranch(r)],
});
