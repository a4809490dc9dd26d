import Share, { type ShareOptions } from 'react-native-share';
import type { ShareResult, Sharing } from '../device/Sharing';
import { saveFile } from './documentPicker';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'completed' : 'cancelled';
}

export const sharing: Sharing = {
  shareText: message => openShareSheet({ message }),
  shareFile: file => openShareSheet({ url: file.uri, type: file.mimeType }),
  saveFile,
};
