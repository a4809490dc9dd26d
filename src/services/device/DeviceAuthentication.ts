/** Biometrics or the device passcode. */
export interface DeviceAuthentication {
  isAvailable(): Promise<boolean>;
  /** Resolves to false if the user cancels or is not recognised. */
  authenticate(prompt: { title: string; cancelLabel: string }): Promise<boolean>;
}
