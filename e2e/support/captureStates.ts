import { captureScreen } from './captureScreen';
import type { Phone } from './Phone';
import { SERVER_ERROR } from './serverError';

type TextPattern = string | RegExp;

export async function captureWhenVisible(
  phone: Phone,
  text: TextPattern,
  name: string,
): Promise<void> {
  await phone.getText(text).first().waitFor();
  await captureScreen(phone, name);
}

export async function captureAfterPress(
  phone: Phone,
  buttonName: TextPattern,
  text: TextPattern,
  name: string,
): Promise<void> {
  await phone.pressButton(buttonName);
  await captureWhenVisible(phone, text, name);
}

/**
 * A confirmation, toast or field error keeps the language in which it appeared. This runs `trigger`,
 * a function or the German name of a button, in German, so all variants of the picture are German.
 */
export async function captureGermanMessage(
  phone: Phone,
  trigger: TextPattern | (() => Promise<void>),
  germanText: string,
  name: string,
): Promise<void> {
  await phone.page.getByRole('status').waitFor({ state: 'hidden' });
  await phone.updateAppSettings({ language: 'de' });
  await (typeof trigger === 'function' ? trigger() : phone.pressButton(trigger));
  await phone.getText(germanText).first().waitFor();
  await captureScreen(phone, name, { withToast: true });
}

/** Captures a confirmation in German and declines it. */
export async function captureConfirmation(
  phone: Phone,
  germanButtonName: TextPattern,
  germanTitle: string,
  name: string,
): Promise<void> {
  await captureGermanMessage(phone, germanButtonName, germanTitle, name);
  await phone.pressButton(/^Close$/);
}

/** Keeps the requests to `url` pending while `openScreen` runs, then fails them. */
export async function captureLoadingAndError(
  phone: Phone,
  url: RegExp,
  name: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  let failRequests = (): void => undefined;
  const failureSignal = new Promise<void>(resolve => (failRequests = resolve));
  await phone.page.route(url, route => failureSignal.then(() => route.fulfill(SERVER_ERROR)));
  await openScreen();
  await phone.page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await captureScreen(phone, `${name}-loading`);
  failRequests();
  await captureWhenVisible(phone, 'could not be loaded', `${name}-error`);
  await phone.page.unroute(url);
}
