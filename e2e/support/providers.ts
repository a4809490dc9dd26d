import type { Locator } from '@playwright/test';
import type { Phone } from './Phone';

const MAX_QUERY_LENGTH = 60;

/** Returns the row of a provider in the list or in the search results. */
export function getProviderRow(phone: Phone, name: string): Locator {
  return phone.page
    .getByRole('button')
    .filter({ has: phone.page.getByText(name), hasNotText: 'Next appointment' })
    .last();
}

export async function searchDirectory(phone: Phone, query: string): Promise<void> {
  await phone.page.getByRole('searchbox').fill(query.slice(0, MAX_QUERY_LENGTH));
}

/** Starts and ends on the Providers tab. */
export async function savePractices(phone: Phone, names: string[]): Promise<void> {
  await phone.pressButton('Add provider');
  for (const name of names) {
    await searchDirectory(phone, name);
    await phone.pressButton(`Save ${name}`);
    await phone.getButton(`Remove ${name}`).waitFor();
  }
  await phone.goBack();
  await phone.getText('Last updated').waitFor();
}

/** Opens a practice from the Providers tab through the search, without saving it. */
export async function openPractice(phone: Phone, name: string): Promise<void> {
  await phone.pressButton('Add provider');
  await searchDirectory(phone, name);
  await getProviderRow(phone, name).click();
  await phone.getButton('Share contact details').waitFor();
}

/** Waits until the cache has reached the preview's storage, which a restart then reads. */
export async function flushStorage(phone: Phone): Promise<void> {
  await phone.page.evaluate(async () => {
    const store = await window.preview.loadStore();
    await store.dispatch((_dispatch, _getState, context) => context.flushPersistedSlices());
  });
}

export function getCallButtons(phone: Phone): Locator {
  return phone.page.getByRole('button', { name: /^Call / });
}

export async function restartAfterFlush(phone: Phone): Promise<void> {
  await flushStorage(phone);
  await phone.restartApp();
}
