const HTTPS_SETTING_NAMES = ['SERVER_URL', 'LEGAL_NOTICE_URL'];

/** Returns one message for each build setting that a release must not have. */
export function validateReleaseSettings(settings: Record<string, string | undefined>): string[] {
  return HTTPS_SETTING_NAMES.flatMap(name => {
    const value = settings[name] ?? '';
    const isValid = value.startsWith('https://') && URL.canParse(value);
    return isValid ? [] : [`${name} must be an https:// URL in a release build, got "${value}"`];
  });
}
