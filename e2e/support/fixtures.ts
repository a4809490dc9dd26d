import { test as base, expect, type Page } from '@playwright/test';
import { Phone } from './Phone';

interface Fixtures {
  /** A fresh installation. Call `launchApp` to start it. */
  phone: Phone;
  /** A second installation with its own storage and account. */
  secondPhone: Phone;
}

async function providePhone(page: Page, provide: (phone: Phone) => Promise<void>): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  await provide(new Phone(page));
  expect(uncaughtErrors).toEqual([]);
}

export const test = base.extend<Fixtures>({
  phone: async ({ page }, provide) => providePhone(page, provide),
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext({ reducedMotion: 'reduce' });
    await providePhone(await context.newPage(), provide);
    await context.close();
  },
});

export { expect };
