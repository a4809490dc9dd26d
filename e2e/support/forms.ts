import type { Locator } from '@playwright/test';
import type { Phone } from './Phone';

export async function fillFields(phone: Phone, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await phone.getField(label).fill(value);
  }
}

/** Fills the open form, presses its primary button and waits until the form has closed. */
export async function submitForm(
  phone: Phone,
  values: Record<string, string> = {},
  buttonName: string | RegExp = /^Save$/,
): Promise<void> {
  await fillFields(phone, values);
  const button = await phone.getButton(buttonName).elementHandle();
  await button?.click();
  await button?.waitForElementState('hidden');
}

export async function pickTime(
  phone: Phone,
  buttonName: string | RegExp,
  time: string,
): Promise<void> {
  await phone.pressButton(buttonName);
  await phone.pickDate(time);
}

export function getSwitch(phone: Phone, name: string): Locator {
  return phone.page.getByRole('switch', { name });
}
