import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const getDirectory = () => new Directory(Paths.cache, 'downloads');

export const getDownloadedFile = (name) => new File(getDirectory(), name);

/** Writes under a temporary name first, so that a full storage leaves no partial file as `name`. */
export async function saveDownload(name, bytes) {
  const temporaryFile = getDownloadedFile(randomUUID());
  temporaryFile.create({ intermediates: true });
  temporaryFile.write(bytes);
  const file = getDownloadedFile(name);
  await temporaryFile.move(file, { overwrite: true });
  return file;
}

export async function deleteDownloads() {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}
