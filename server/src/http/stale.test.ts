import { expect, test } from 'vitest';
import { describeReply, examineEveryWrite, propertiesOf, tablesChanged } from '../testing/every-write';

const ID = '00000000-0000-4000-8000-000000000000';
const VALUES = { string: [ID], integer: [987_654], number: [987_654], boolean: [true, false] };

/** Values that fit a field, of which at least one is not what the record holds. */
function valuesFor(schema) {
  const option = schema.anyOf?.[0] ?? schema;
  if (option.enum) return option.enum;
  if (option.items) return [[valuesFor(option.items)[0]]];
  if (!option.properties) return VALUES[[option.type].flat()[0]];
  const inner = Object.entries(option.properties).map(([name, field]) => [name, valuesFor(field)[0]]);
  return [Object.fromEntries(inner)];
}

/** The refusal of the first of these values that the record does not hold. */
async function sendStale({ send, undo }, name, values) {
  for (const value of values) {
    const reply = await send({ seen: { [name]: value } });
    if (reply.status !== 200) return reply;
    await undo();
  }
  return { status: 200, body: {} };
}

async function examine(write) {
  const { fields, send, stored } = write;
  if (!fields.seen) return ['needs `seen` in its body, or `once(…)` or `unseen: why` in testing/routes'];
  const before = stored();
  const current = {};
  for (const [name, field] of Object.entries(propertiesOf(fields.seen))) {
    const reply = await sendStale(write, name, valuesFor(field));
    if (reply.body.code !== 'changed') return [`answered a stale ${name} with ${describeReply(reply)}`];
    Object.assign(current, reply.body.current);
  }
  const touched = tablesChanged(before, stored());
  if (touched.length > 0) return [`refused a stale request, but changed ${touched}`];
  const reply = await send({ seen: current });
  return reply.status === 200 ? [] : [`answered what is current with ${describeReply(reply)}`];
}

/** A POST to no record, or with an id of its own, makes something new. */
const editsOrDecides = (name, fields) => !fields.id && (name.includes(':') || !name.startsWith('POST'));

test('every edit and decision refuses a caller who saw something else', { timeout: 300_000 }, async () => {
  const applies = (name, { unseen }, fields) => fields.seen || (editsOrDecides(name, fields) && !unseen);
  expect(await examineEveryWrite(applies, examine)).toEqual([]);
});
