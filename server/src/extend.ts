/**
 * `{ ...base, ...more }`, for code that runs for each payment or each line of a file.
 * On Node 20, an object that starts with a spread and then gains new fields takes ten times as long to make.
 */
export function extend<Base extends object, const More extends object>(
  base: Base,
  more: More,
): Omit<Base, keyof More> & { -readonly [Name in keyof More]: More[Name] } {
  return Object.assign({}, base, more);
}
