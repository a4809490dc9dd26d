import { exists, mkdir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { createId } from '../../shared/domain/createId';

// On Android this is the private cache, which react-native-share's file provider can serve.
const ROOT_DIRECTORY = `${TemporaryDirectoryPath.replace(/\/$/, '')}/sprechzeit`;

/** Each file has its own directory, so that it keeps `name` without replacing another file. */
export async function createTemporaryPath(name: string): Promise<string> {
  const directory = `${ROOT_DIRECTORY}/${createId()}`;
  await mkdir(directory);
  return `${directory}/${name.replace(/[\\/:*?"<>|\n\r\t]/g, '_')}`;
}

export async function clearTemporaryFiles(): Promise<void> {
  if (await exists(ROOT_DIRECTORY)) {
    await unlink(ROOT_DIRECTORY);
  }
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Leaves an Android `content:` URI as it is, which react-native-fs reads directly. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}
