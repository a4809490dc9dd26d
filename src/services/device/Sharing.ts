import type { LocalFile } from './Files';

export type ShareResult = 'completed' | 'cancelled';

export interface Sharing {
  shareText(text: string): Promise<ShareResult>;
  shareFile(file: LocalFile): Promise<ShareResult>;
  /** Copies `file` to a location that the user picks. */
  saveFile(file: LocalFile): Promise<ShareResult>;
}
