/** An Expo module tells its errors apart by `code`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Object && 'code' in error && error.code === code;
}
