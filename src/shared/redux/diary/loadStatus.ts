/** `failed`: the storage rejected a call. `newer`: a later release wrote the data. */
export type LoadStatus = 'loading' | 'ready' | 'failed' | 'corrupt' | 'newer';

export function assertLoaded(status: LoadStatus): void {
  if (status !== 'ready') {
    throw new Error(`The diary's load status must be "ready", got "${status}"`);
  }
}
