import type { StandIn } from '../../standin';

/** Plays the customer while `work` lasts: each prompt is approved, and settles a moment later. */
export async function approvingPrompts<T>(standIn: StandIn, work: Promise<T>): Promise<T> {
  const timer = setInterval(() => {
    for (const { id, state } of standIn.prompts()) {
      if (state === 'waiting') void standIn.answerPrompt(id, 'accept_unsettled');
      if (state === 'unsettled') void standIn.answerPrompt(id, 'settle');
    }
  }, 250);
  return work.finally(() => clearInterval(timer));
}
