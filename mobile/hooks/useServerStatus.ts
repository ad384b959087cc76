import { type Finding, MINUTE_MS, serverStatusRoutes } from '@lending/core';
import { useStoreState } from '@/store/store';
import { type Reading, useRead } from './useRead';

const CLOCKS_APART_MS = 10 * MINUTE_MS;

const CLOCKS_DIFFER: Finding = {
  subject: 'clock',
  state: 'bad',
  words: "The server's clock and this device's differ by over 10 minutes.",
  cure: "If this device is right, turn on the server's time service.",
};

/** What is bad comes first. A server cannot tell that its own clock is wrong, so this device's is held beside it. */
export function useServerStatus(): Reading<Finding[]> {
  const read = useRead(serverStatusRoutes.get, {}, { pollMs: 10 * MINUTE_MS });
  const apart = useStoreState(
    ({ session }) => !session.demo && Math.abs(session.clockSkewMs) > CLOCKS_APART_MS,
  );
  const findings = read.data?.findings
    .map((finding) =>
      apart && finding.subject === 'clock' && finding.state !== 'bad' ? CLOCKS_DIFFER : finding,
    )
    .sort((a, b) => Number(b.state === 'bad') - Number(a.state === 'bad'));
  return { ...read, data: findings };
}
