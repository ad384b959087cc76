import noop from 'lodash/noop';

/** Returns a function that runs each piece of work after the one before has ended, however it ended. */
export function takingTurns(): <T>(work: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    last = turn.catch(noop);
    return turn;
  };
}
