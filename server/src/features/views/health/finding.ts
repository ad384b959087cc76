import type { Finding } from '@lending/core';

export type Verdict = Omit<Finding, 'subject'>;

export const good = (words: string): Verdict => ({ state: 'good', words, cure: null });
export const unused = (words: string): Verdict => ({ state: 'unused', words, cure: null });
export const bad = (words: string, cure: string): Verdict => ({ state: 'bad', words, cure });
