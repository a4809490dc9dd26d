import type { Locator, Page } from '@playwright/test';
import type { DeviceEvent, DeviceSettings } from '../../dev/device/SimulatedDevice';
import { DEVICE_SETTINGS_KEY } from '../../dev/preview/previewControls';
import type { DiaryChange } from '../../src/shared/domain/diary/diaryChange';
import type { Settings } from '../../src/shared/domain/settings';
import { START_TIME } from './environment';

export interface LaunchOptions extends Partial<DeviceSettings> {
  time?: string;
}

/** One installation of the app on a simulated phone. Its locators match visible elements only. */
export class Phone {
  constructor(readonly page: Page) {}

  async launchApp({ time = START_TIME, ...settings }: LaunchOptions = {}): Promise<void> {
    const initialSettings = JSON.stringify({
      clockOffsetMs: Date.parse(time) - Date.now(),
      ...settings,
    });
    await this.page.addInitScript(
      // The script also runs in the frame of the PDF viewer, which has no storage.
      ([key, value]) => localStorage?.setItem(key, localStorage.getItem(key) ?? value),
      [DEVICE_SETTINGS_KEY, initialSettings] as const,
    );
    await this.page.goto('/app.html');
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  async loadSampleData(): Promise<void> {
    await this.page.evaluate(() => window.preview.loadSampleData());
  }

  async saveRecords(save: DiaryChange['save']): Promise<void> {
    // Playwright serialises thousands of objects far more slowly than one string.
    await this.page.evaluate(
      json => window.preview.changeDiary(JSON.parse(json)),
      JSON.stringify({ save }),
    );
  }

  async setTime(instant: string): Promise<void> {
    await this.page.evaluate(time => window.preview.device.setTime(time), instant);
  }

  async updateDevice(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(settings => window.preview.device.updateSettings(settings), changes);
  }

  async updateAppSettings(changes: Partial<Settings>): Promise<void> {
    await this.page.evaluate(async payload => {
      const store = await window.preview.loadStore();
      store.dispatch({ type: 'settings/updateSettings', payload });
    }, changes);
  }

  getEvents(): Promise<DeviceEvent[]> {
    return this.page.evaluate(() => window.preview.device.events);
  }

  /** Returns the content of the file that the app shared or saved last. */
  async readSharedFile(): Promise<string> {
    const content = await this.page.waitForFunction(() => {
      const event = window.preview.device.events.findLast(candidate => 'file' in candidate);
      return event && fetch(event.file.uri).then(response => response.text());
    });
    return (await content.jsonValue()) as string;
  }

  /** Presses the button that opens the file picker, and picks a file with `content`. */
  async pickFile(
    buttonName: string | RegExp,
    name: string,
    content: string | Buffer,
  ): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
  }

  /** Confirms the open date picker with `value`, such as `09:30` or `2027-01-14T09:30`. */
  async pickDate(value: string): Promise<void> {
    await this.page.getByTestId('date-picker').fill(value);
    await this.pressButton(/^(Done|Fertig)$/);
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Matches a part of the name. An open sheet's button wins over one behind it. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name }).last();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  async goBack(): Promise<void> {
    await this.pressButton(/^Back$/);
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }
}
