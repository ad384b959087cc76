import { dictionary } from '@zxcvbn-ts/language-common';

export const COMMON_PASSWORDS: readonly string[] = dictionary['passwords-common'];
