/** The part of react-native-fs that the app uses, on a map from path to content. */
export const contentByPath = new Map<string, string>();

export const TemporaryDirectoryPath = '/tmp/';

function listPaths(directory: string): string[] {
  return [...contentByPath.keys()].filter(path => path.startsWith(`${directory}/`));
}

export async function mkdir(directory: string): Promise<void> {
  contentByPath.set(`${directory}/`, '');
}

export async function exists(directory: string): Promise<boolean> {
  return listPaths(directory).length > 0;
}

export async function unlink(directory: string): Promise<void> {
  if (!(await exists(directory))) {
    throw new Error(`ENOENT: ${directory}`);
  }
  listPaths(directory).forEach(path => contentByPath.delete(path));
}

export async function writeFile(path: string, content: string): Promise<void> {
  contentByPath.set(path, content);
}

export async function readFile(path: string): Promise<string> {
  const content = contentByPath.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await writeFile(destinationPath, await readFile(sourcePath));
  contentByPath.delete(sourcePath);
}

export async function stat(path: string): Promise<{ size: number }> {
  return { size: (await readFile(path)).length };
}
