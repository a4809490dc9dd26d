import { randomUUID } from 'node:crypto';
import type { SessionResponse } from '../../src/services/api/generated/api.schemas';
import { SERVER_URL } from './environment';
import { createPractice, type TestPractice } from './operator';
import type { Phone } from './Phone';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface TestAccount extends SessionResponse {
  /** Calls the server as this account, and rejects unless the status is 2xx. */
  callApi<Reply>(method: Method, path: string, body?: object): Promise<Reply>;
}

export interface StaffedPractice extends TestPractice {
  staff: TestAccount;
}

async function callApi<Reply>(
  method: Method,
  path: string,
  body?: object,
  token?: string,
): Promise<Reply> {
  const isForm = body instanceof FormData;
  const response = await fetch(SERVER_URL + path, {
    method,
    body: isForm ? body : JSON.stringify(body),
    headers: {
      ...(!isForm && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

export function createEmailAddress(name = 'patient'): string {
  return `${name}.${randomUUID().slice(0, 6)}@example.org`;
}

/** Returns the latest sign-in code that the development inbox received for `email`. */
export async function readSignInCode(email: string): Promise<string> {
  const path = `/dev/inbox?${new URLSearchParams({ to: email })}`;
  const inbox = await callApi<{ items: [{ code: string }] }>('GET', path);
  return inbox.items[0].code;
}

/** Starts a session through the API. An unknown address becomes a new patient. */
export async function createAccount(email = createEmailAddress()): Promise<TestAccount> {
  await callApi('POST', '/auth/code', { email });
  const code = await readSignInCode(email);
  const session = await callApi<SessionResponse>('POST', '/auth/verify', { email, code });
  return {
    ...session,
    callApi: (method, path, body) => callApi(method, path, body, session.token),
  };
}

export async function createStaffedPractice(
  columns: Record<string, string> = {},
): Promise<StaffedPractice> {
  const email = createEmailAddress('empfang');
  const { id, name } = await createPractice(columns, email);
  return { id, name, staff: await createAccount(email) };
}

/** Hands the session of `account`, by default a new patient's, to the running app. */
export async function signIn(phone: Phone, account?: TestAccount): Promise<TestAccount> {
  const signedInAccount = account ?? (await createAccount());
  const { token, user } = signedInAccount;
  await phone.page.evaluate(session => window.preview.startSession(session), { token, user });
  return signedInAccount;
}

/** Submits the first step of the open sign-in screen. */
export async function requestSignInCode(phone: Phone, email: string): Promise<void> {
  await phone.getField('E-mail address').fill(email);
  await phone.pressButton('Send code');
  await phone.getField('Code').waitFor();
}

/** Fills in the open sign-in screen. A first sign-in then asks whether to send news. */
export async function submitSignInForm(phone: Phone, email: string): Promise<void> {
  await requestSignInCode(phone, email);
  await phone.getField('Code').fill(await readSignInCode(email));
}
