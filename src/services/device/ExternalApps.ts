/** Each method rejects if no installed app can handle the request. */
export interface ExternalApps {
  callPhone(phoneNumber: string): Promise<void>;
  openRoute(address: string): Promise<void>;
  /** Opens an `https:` or `mailto:` URL. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
