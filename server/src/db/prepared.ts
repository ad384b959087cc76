import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

const MAX_SHAPES = 100;

/** Stands for a value while a query is being built. */
class Slot {
  constructor(readonly index: number) {}

  [Symbol.toPrimitive](): never {
    throw new Error('A prepared query can pass a value on, but cannot compute with it');
  }
}

const isMissing = (value: unknown): value is null | undefined => value === null || value === undefined;
const isLeaf = (value: unknown): boolean => typeof value !== 'object' || Buffer.isBuffer(value);

/** Collects the values in order, and describes everything else: names, lengths and what is missing. */
function shapeOf(input: unknown, values: unknown[]): string {
  if (isMissing(input)) return input === null ? '0' : '-';
  if (isLeaf(input)) {
    values.push(input);
    return '?';
  }
  let shape = '(';
  for (const name of Object.keys(input)) shape += name + shapeOf(input[name as keyof typeof input], values);
  return `${shape})`;
}

function withSlots(input: unknown, nextSlot: () => Slot): unknown {
  if (isMissing(input)) return input;
  if (isLeaf(input)) return nextSlot();
  if (Array.isArray(input)) return input.map((part) => withSlots(part, nextSlot));
  return Object.fromEntries(Object.entries(input).map(([name, part]) => [name, withSlots(part, nextSlot)]));
}

/**
 * For the few queries that every request or repayment runs, where building the SQL costs more than running it.
 * `build` runs once for each engine and shape of input. It sees which parts are null or left out and how long
 * each list is, but not the values themselves, so it must not branch on one.
 */
export function prepared<Input, Row>(
  build: (db: Db, input: Input) => Compilable<Row>,
): (db: Db, input: Input) => Promise<Row[]> {
  const queries = new Map<string, CompiledQuery<Row>>();

  return async (db, input) => {
    const values: unknown[] = [];
    const key = db.getExecutor().adapter.constructor.name + shapeOf(input, values);
    let query = queries.get(key);
    if (!query) {
      let slots = 0;
      query = build(db, withSlots(input, () => new Slot(slots++)) as Input).compile();
      if (queries.size === MAX_SHAPES) queries.clear();
      queries.set(key, query);
    }
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.index] : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
