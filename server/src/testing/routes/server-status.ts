import { type Expectations } from '../attempts';

export default (): Expectations => ({ 'GET /server-status': ['a', {}] });
