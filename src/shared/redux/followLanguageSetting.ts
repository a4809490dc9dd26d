import { applyLanguage } from '../../locales/i18n';
import type { DeviceServices } from '../../services/device/DeviceServices';
import type { AppStore } from './store';

/** Runs outside React, because background tasks write notifications in the user's language too. */
export function followLanguageSetting(store: AppStore, services: DeviceServices): void {
  const updateLanguage = (): void =>
    applyLanguage(store.getState().settings.language, services.getPreferredLanguages());
  updateLanguage();
  store.subscribe(updateLanguage);
}
