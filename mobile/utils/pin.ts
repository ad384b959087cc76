const RUNS = '01234567890123456789 98765432109876543210';

export function pinProblem(pin: string): string | undefined {
  if (!/^\d{6,12}$/.test(pin)) return 'Use 6 to 12 digits';
  if (RUNS.includes(pin) || /^(\d{1,3})\1+$/.test(pin)) return 'This PIN is too easy to guess';
  return undefined;
}
