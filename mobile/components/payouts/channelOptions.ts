import { CHANNEL_LABELS, PAYMENT_CHANNELS } from '@lending/core';

export const CHANNEL_OPTIONS = PAYMENT_CHANNELS.map((value) => ({ value, label: CHANNEL_LABELS[value] }));
