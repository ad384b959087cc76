export const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

const RECORDS_AT_A_TIME = 400;

/**
 * For a loop that would freeze a cheap phone for a moment. Tell the result how many records each step
 * handled, and it lets the screen draw after every few hundred.
 */
export function startPacing(): (records: number) => Promise<void> {
  let sincePause = 0;
  return async (records) => {
    sincePause += records;
    if (sincePause < RECORDS_AT_A_TIME) return;
    sincePause = 0;
    await letScreenDraw();
  };
}
