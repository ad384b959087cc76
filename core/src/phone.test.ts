import { expect, test } from 'vitest';
import { normalizePhone } from './phone';

test.each([
  '0772 123456',
  '256772123456',
  '00256 772 123456',
  '+256 772-123-456',
  ' (0772) 123 456 ',
  '772123456',
  '+256 0772 123456',
])('reads %j as one Ugandan number', (text) => expect(normalizePhone(text, 'UG')).toBe('+256772123456'));

test("reads a local number in the organization's country, and a full one as it stands", () => {
  expect(normalizePhone('0712 345678', 'KE')).toBe('+254712345678');
  expect(normalizePhone('+254712345678', 'UG')).toBe('+254712345678');
});

test.each([
  '',
  '0772 12345',
  '0772 1234567',
  'call 0772 123456',
  '0772123456 ext. 4',
  '0772123456/0701123456',
])('refuses %j', (text) => expect(normalizePhone(text, 'UG')).toBeNull());
