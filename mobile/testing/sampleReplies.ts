import * as core from '@lending/core';
import { newId } from '@/services/ids';

/** For the ids in a link. */
export const SAMPLE_ID = '7d1c6b0e-3f52-4a8e-9b41-0c2d5e6f7a89';

/** `openApp` answers the first two, and no screen waits for the third. */
const NOT_SAMPLED = ['meRoutes', 'serverRoutes', 'offlineCopyRoutes'];

const TEXT_BY_KEY = [
  [/Ids?$/, SAMPLE_ID],
  [/At$|^(at|since)$/, '2027-03-01T08:00:00.000Z'],
  [/(On|Date|Start)$|^(day|today|dob|asOf|from|to|periodEnd)$/, '2027-03-01'],
  [/^month$/, '2027-03'],
  [/phone$/i, '+256772123456'],
  [/./, 'Sample'],
];

/** A value that the schema accepts, with one item in each list. */
function sampleOf(schema, key) {
  const { type, shape, element, innerType, options, entries, values, out } = schema.def;
  switch (type) {
    case 'object':
      return Object.fromEntries(Object.entries(shape).map(([name, part]) => [name, sampleOf(part, name)]));
    case 'array':
      return [sampleOf(element, key)];
    case 'nullable':
    case 'optional':
      return key === 'nextCursor' ? null : sampleOf(innerType, key);
    case 'union':
      return sampleOf(options[0], key);
    case 'pipe':
      return sampleOf(out, key);
    case 'enum':
      return Object.values(entries)[0];
    case 'literal':
      return values[0];
    case 'boolean':
      return false;
    case 'number':
      return 4;
    case 'string':
      return key === 'id' ? newId() : TEXT_BY_KEY.find(([pattern]) => pattern.test(key))[1];
    default:
      return {};
  }
}

/** For `openApp`: a reply to every route that a screen reads, made from the route's own schema. */
export function sampleReplies(role) {
  const replies = Object.entries(core)
    .filter(([name]) => name.endsWith('Routes') && !NOT_SAMPLED.includes(name))
    .flatMap(([, routes]) => Object.values(routes))
    .map(({ method, path, reply }) => [
      `${method} ${path.replace(/:\w+/g, SAMPLE_ID)}`,
      typeof reply === 'string' ? 'A file' : sampleOf(reply, 'reply'),
    ]);
  if (role === 'customer') replies.push(['GET /home', sampleOf(core.customerHomeSchema, 'reply')]);
  return Object.fromEntries(replies);
}
