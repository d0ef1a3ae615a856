/** An in-memory react-native-fs with the stricter behavior of each platform. */
export const filesByPath = new Map<string, Buffer>();

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/cache';
export const MainBundlePath = '/bundle';

function getFile(path: string): Buffer {
  const file = filesByPath.get(path);
  if (!file) throw new Error(`ENOENT: ${path}`);
  return file;
}

export const downloadFile = jest.fn();
export const getFSInfo = jest.fn(async () => ({ freeSpace: 1e10 }));
export const mkdir = jest.fn();

export const copyFile = jest.fn(async (sourcePath: string, targetPath: string) => {
  if (filesByPath.has(targetPath)) throw new Error(`${targetPath} already exists`);
  filesByPath.set(targetPath, getFile(sourcePath));
});

export async function moveFile(sourcePath: string, targetPath: string) {
  await copyFile(sourcePath, targetPath);
  filesByPath.delete(sourcePath);
}

export async function exists(path: string) {
  return filesByPath.has(path);
}

export async function stat(path: string) {
  return { size: getFile(path).length };
}

export async function unlink(path: string) {
  filesByPath.delete(path);
}

export async function read(path: string, length: number, offset: number) {
  if (offset >= getFile(path).length) throw new Error(`offset ${offset} is past the end`);
  return getFile(path).toString('base64', offset, offset + length);
}

export async function readFile(path: string) {
  return getFile(path).toString('base64');
}

export function readFileAssets(path: string) {
  return readFile(`/assets/${path}`);
}

export async function writeFile(path: string, text: string, encoding?: BufferEncoding) {
  filesByPath.set(path, Buffer.from(text, encoding));
}

export async function appendFile(path: string, text: string, encoding?: BufferEncoding) {
  filesByPath.set(path, Buffer.concat([getFile(path), Buffer.from(text, encoding)]));
}
