// The first release's loans: equal monthly instalments rounded down, with the rest in the last.

export interface Terms {
  principal: number;
  totalDue: number;
  termMonths: number;
}

/** The interest within the first `due` of the total, rounded half up. */
export function interestWithin({ principal, totalDue }: Terms, due: number): number {
  const total = BigInt(totalDue);
  return Number((2n * BigInt(totalDue - principal) * BigInt(due) + total) / (2n * total));
}

export function dueThrough({ totalDue, termMonths }: Terms, seq: number): number {
  return seq >= termMonths ? totalDue : Math.floor(totalDue / termMonths) * seq;
}

/** Payments fill the oldest instalment first, and within one its interest before its principal. */
export function principalLeft(terms: Terms, paid: number): number {
  const each = dueThrough(terms, 1);
  const filled = Math.min(terms.termMonths - 1, each === 0 ? Infinity : Math.floor(paid / each));
  const before = dueThrough(terms, filled);
  const interestPaid = Math.min(
    interestWithin(terms, before) + paid - before,
    interestWithin(terms, dueThrough(terms, filled + 1)),
  );
  return terms.principal - (paid - interestPaid);
}

/** Clamped to the month's end. */
export function addMonths(day: string, months: number): string {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
  const lastDate = new Date(Date.UTC(year, month + months, 0)).getUTCDate();
  return new Date(Date.UTC(year, month - 1 + months, Math.min(date, lastDate))).toISOString().slice(0, 10);
}

/** Gives the day of an instant in one time zone. */
export function calendarOf(timeZone: string): (instant: string) => string {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  let [lastMinute, lastDay] = ['', ''];
  return (instant) => {
    const minute = instant.slice(0, 16);
    if (minute !== lastMinute) {
      const parts = Object.fromEntries(
        format.formatToParts(new Date(instant)).map(({ type, value }) => [type, value]),
      );
      [lastMinute, lastDay] = [minute, `${parts.year}-${parts.month}-${parts.day}`];
    }
    return lastDay;
  };
}
