import { expect } from '@playwright/test';
import { jsonApi } from './api';

type Outcome = 'approve' | 'decline' | 'expire' | 'accept_unsettled' | 'settle' | 'reverse';

interface Transfer {
  id: string;
  to: string;
  amount: number;
}

/** Steers the stand-in for the gateway, the SMS sender and the check provider. */
export function standInAt(url: string) {
  const api = jsonApi(url);
  const listTo = (path: string, to: string) => api.get(`${path}?${new URLSearchParams({ to })}`);
  const messages = (to: string): Promise<{ to: string; text: string }[]> => listTo('/messages', to);
  const prompts = (to: string): Promise<Transfer[]> => listTo('/prompts', to);

  return {
    url,
    messages,
    prompts,
    payouts: (to: string): Promise<Transfer[]> => listTo('/payouts', to),
    /** Changes the provider's word on its nth payout to that phone, counted from 0. */
    async endPayout(to: string, index: number, outcome: 'settle' | 'fail' | 'reverse') {
      const attempts = await api.get(`/payouts?${new URLSearchParams({ to, all: 'true' })}`);
      await api.post(`/payouts/${attempts[index].id}`, { outcome });
    },
    script: (script: Record<string, unknown>) => api.post('/script', script),
    setClock: (now: string) => api.post('/clock', { now }),
    answer: (promptId: string, outcome: Outcome) => api.post(`/prompts/${promptId}`, { outcome }),

    /** Waits for a prompt to that phone and gives the newest. */
    async latestPrompt(to: string) {
      await expect.poll(() => prompts(to), `a prompt to ${to}`).not.toEqual([]);
      return (await prompts(to)).at(-1)!;
    },

    /** Does something that texts a security code to that phone, and gives the code. */
    async codeSentBy(to: string, action: () => Promise<unknown>) {
      const seen = (await messages(to)).length;
      await action();
      const newCode = async () =>
        (await messages(to))
          .slice(seen)
          .findLast(({ text }) => /code/i.test(text) && /\b\d{6}\b/.test(text))
          ?.text.match(/\b\d{6}\b/)?.[0];
      await expect.poll(newCode, `a security code to ${to}`).toBeDefined();
      return (await newCode())!;
    },
  };
}
