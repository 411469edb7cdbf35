import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import type { FileService, PickFileOutcome, SharedFile } from '../services/AppServices';

const SHARED_FILE_DIRECTORY = `${CachesDirectoryPath}/shared`;

export function createNativeFileService(): FileService {
  return { shareFile, pickFile, deleteCachedFiles };
}

/** Leaves the file in the cache, because the receiving app may read it after the sheet closes. */
async function shareFile(file: SharedFile): Promise<'shared' | 'cancelled'> {
  const path = `${SHARED_FILE_DIRECTORY}/${file.fileName}`;
  await mkdir(SHARED_FILE_DIRECTORY);
  await writeFile(path, file.text, 'utf8');
  const { success } = await Share.open({
    url: `file://${path}`,
    type: file.mimeType,
    failOnCancel: false,
  });
  return success ? 'shared' : 'cancelled';
}

async function deleteCachedFiles(): Promise<void> {
  if (await exists(SHARED_FILE_DIRECTORY)) {
    await unlink(SHARED_FILE_DIRECTORY);
  }
}

async function pickFile(maxByteCount: number): Promise<PickFileOutcome> {
  const pickedFile = await pickDocument();
  if (pickedFile === null) {
    return { kind: 'cancelled' };
  }
  if (pickedFile.size !== null && pickedFile.size > maxByteCount) {
    return { kind: 'too_large' };
  }

  const path = await copyToCache(pickedFile.uri);
  try {
    // Not every provider reports a size, so the copy is measured too.
    if ((await stat(path)).size > maxByteCount) {
      return { kind: 'too_large' };
    }
    return { kind: 'picked', bytes: fromBase64(await readFile(path, 'base64')) };
  } finally {
    await unlink(path);
  }
}

/** Returns null if the user cancels. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // Providers often report a .json file as application/octet-stream, so no type is excluded.
    const [pickedFile] = await pick({ type: types.allFiles });
    return pickedFile;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Returns the path of the copy. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked file to the cache: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}
