import { expect, test } from 'vitest';
import { describeReply, examineEveryWrite, tablesChanged } from '../testing/every-write';

/** What someone might have typed instead, before trying again. */
function another(value, schema) {
  const choices = (schema?.anyOf?.[0] ?? schema)?.enum;
  if (choices) return choices.find((choice) => choice !== value);
  if (typeof value === 'number') return value + 1;
  if (typeof value === 'boolean') return !value;
  if (typeof value === 'string') return value.slice(0, -1) + (value.endsWith('2') ? '3' : '2');
  return Array.isArray(value) && value.length > 0 ? value.slice(1) : undefined;
}

async function examine({ attempt, fields, send, stored }) {
  const first = await send();
  if (first.status !== 200) {
    return [`must succeed once, so mend its first attempt or add \`given\`: ${describeReply(first)}`];
  }
  const saved = stored();
  const faults = [];
  const again = await send();
  // A request with its own id finds the first result. Any other may be told that the step is taken.
  const answers = fields.id ? [200] : [200, 404, 409];
  if (!answers.includes(again.status)) faults.push(`answered a repeat with ${describeReply(again)}`);

  const { id: _id, seen: _seen, ...details } = fields.id ? attempt.body : {};
  for (const [name, value] of Object.entries(details)) {
    const other = another(value, fields[name]);
    if (other !== undefined && (await send({ [name]: other })).status === 200)
      faults.push(`took a repeat with another ${name} for the first request`);
  }
  const touched = tablesChanged(saved, stored());
  if (touched.length > 0) faults.push(`changed ${touched} again. If it should, say \`repeats: why\``);
  return faults;
}

test(
  'every write can be sent again after a lost reply, and has one effect',
  { timeout: 300_000 },
  async () => {
    expect(await examineEveryWrite((_name, { repeats }) => !repeats, examine)).toEqual([]);
  },
);
