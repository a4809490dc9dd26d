import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { Phone } from './Phone';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 820, height: 1180 };
const MAX_HEIGHT = 5000;

interface Size {
  width: number;
  height: number;
}

/** react-native-web fixes the font scale at 1, so the computed sizes are doubled instead. */
export function enlargeText(): () => void {
  // The tab bar, the header and the 24 pt emergency text cap their own scale. Icons do not scale.
  const getScale = (element: Element, fontSize: string): number => {
    if (element.closest('[role=tablist]')) {
      return 1.2;
    }
    if (element.closest('[data-testid=screen-header]')) {
      return 1.4;
    }
    return fontSize === '24px' ? 1.5 : 2;
  };
  const originals = [...document.querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea')]
    .filter(element => !getComputedStyle(element).fontFamily.includes('Ionicons'))
    .map(element => {
      const { fontSize, lineHeight, minHeight } = getComputedStyle(element);
      return { element, cssText: element.style.cssText, fontSize, lineHeight, minHeight };
    });
  for (const { element, fontSize, lineHeight, minHeight } of originals) {
    const scale = getScale(element, fontSize);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    if (element instanceof HTMLTextAreaElement) {
      element.style.minHeight = `${parseFloat(minHeight) * scale}px`;
    }
  }
  return () => originals.forEach(({ element, cssText }) => (element.style.cssText = cssText));
}

function measureHiddenHeight(): number {
  const root = document.querySelector('[aria-modal=true]') ?? document;
  const scrollViews = [...root.querySelectorAll('div')].filter(
    element =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map(element => element.scrollHeight - element.clientHeight));
}

async function resizePage(page: Page, size: Size): Promise<void> {
  await page.setViewportSize(size);
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

/** Makes the page tall enough to show everything that scrolls. */
async function saveScreenshot(
  page: Page,
  name: string,
  variant: string,
  size: Size,
  maxHeight: number,
): Promise<void> {
  await resizePage(page, size);
  const height = Math.min(maxHeight, size.height + (await page.evaluate(measureHiddenHeight)));
  await resizePage(page, { ...size, height });
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('iframe')
    .options({ resultTypes: ['violations'], runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}

/**
 * Saves the current screen in light, in dark, and in German at 320 pt with 200% text,
 * and fails on a serious accessibility finding.
 */
export async function captureScreen(
  phone: Phone,
  name: string,
  { withTablet = name.startsWith('console-'), withToast = false, maxHeight = MAX_HEIGHT } = {},
): Promise<void> {
  const { page } = phone;
  if (!withToast) {
    await page.getByRole('status').waitFor({ state: 'hidden' });
  }
  await saveScreenshot(page, name, 'light', PHONE, maxHeight);
  if (withTablet) {
    await saveScreenshot(page, name, 'tablet', TABLET, maxHeight);
  }

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, name, 'dark', PHONE, maxHeight);
  await page.emulateMedia({ colorScheme: 'light' });

  await phone.updateAppSettings({ language: 'de' });
  await resizePage(page, SMALL_PHONE);
  const restoreText = await page.evaluateHandle(enlargeText);
  await saveScreenshot(page, name, 'large-german', SMALL_PHONE, maxHeight);
  await restoreText.evaluate(restore => restore());

  await phone.updateAppSettings({ language: 'system' });
  await resizePage(page, PHONE);
  await checkAccessibility(page, name);
}
