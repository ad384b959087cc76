export { countPendingPayment } from '../payments/receive';
export { reversePayment } from '../payments/reverse';
