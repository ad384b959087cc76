import { DEMO_PASSWORD } from '../demo/people';
import type { Api } from './api';
import type { TestLender } from './lender';

/** Every SMS that has reached a number, oldest first. */
export async function textsTo(lender: TestLender, phone: string): Promise<string[]> {
  await lender.work();
  const messages: { text: string }[] = await lender.standIn(`/messages?to=${encodeURIComponent(phone)}`);
  return messages.map(({ text }) => text);
}

export async function newestCode(lender: TestLender, phone: string): Promise<string> {
  const codes = (await textsTo(lender, phone)).flatMap((text) => /code .*\b(\d{6})\b/.exec(text)?.[1] ?? []);
  const code = codes.at(-1);
  if (!code) throw new Error(`No code has reached ${phone}`);
  return code;
}

/** The first step of signing in. Returns the body for the second. */
export async function beginSignIn(
  lender: TestLender,
  phone: string,
  { identifier = phone, password = DEMO_PASSWORD } = {},
): Promise<{ challengeId: string; code: string }> {
  const { challengeId } = await lender.nobody.post('/auth/sign-in', { identifier, password });
  return { challengeId, code: await newestCode(lender, phone) };
}

export async function signIn(
  lender: TestLender,
  phone: string,
  { keepSignedIn, ...details }: { identifier?: string; password?: string; keepSignedIn?: boolean } = {},
): Promise<Api> {
  const answer = await beginSignIn(lender, phone, details);
  const { token } = await lender.nobody.post('/auth/verify-code', { ...answer, keepSignedIn });
  return lender.withToken(token);
}

/** Sets a password with a setup code, as its owner would. */
export async function activate(
  lender: TestLender,
  phone: string,
  { setupCode }: { setupCode: string },
  password: string,
): Promise<Api> {
  const { challengeId } = await lender.nobody.post('/auth/activate', { identifier: phone, setupCode });
  const code = await newestCode(lender, phone);
  const { token } = await lender.nobody.post('/auth/set-password', { challengeId, code, password });
  return lender.withToken(token);
}
