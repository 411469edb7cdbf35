import { readFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { createNativeFileService } from './NativeFileService';

const mockFiles = new Map<string, Buffer>();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const findPaths = (prefix: string) =>
    [...mockFiles.keys()].filter((key) => key.startsWith(prefix));
  return {
    CachesDirectoryPath: '/cache',
    mkdir: async () => undefined,
    exists: async (path: string) => findPaths(path).length > 0,
    stat: async (path: string) => ({ size: mockFiles.get(path)?.length }),
    readFile: jest.fn(async (path: string, encoding: BufferEncoding) =>
      mockFiles.get(path)?.toString(encoding),
    ),
    writeFile: async (path: string, text: string, encoding: BufferEncoding) =>
      mockFiles.set(path, Buffer.from(text, encoding)),
    unlink: async (path: string) => {
      if (findPaths(path).length === 0) {
        throw new Error(`ENOENT: ${path}`);
      }
      findPaths(path).forEach((key) => mockFiles.delete(key));
    },
  };
});
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const MAX_BYTE_COUNT = 4;
const BACKUP_FILE = { fileName: 'backup.json', mimeType: 'application/json', text: '["Tür"]' };
const fileService = createNativeFileService();

function mockPickedFile(bytes: number[], reportedSize: number | null) {
  jest.mocked(pick).mockResolvedValue([{ uri: 'content://file', size: reportedSize }] as never);
  jest.mocked(keepLocalCopy).mockImplementation(async () => {
    mockFiles.set('/cache/a b/copy', Buffer.from(bytes));
    return [
      { status: 'success', sourceUri: 'content://file', localUri: 'file:///cache/a%20b/copy' },
    ];
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
});

describe('shareFile', () => {
  it('shares the URL of a cached file that holds the text', async () => {
    await fileService.shareFile(BACKUP_FILE);

    const [{ url = '' }] = jest.mocked(Share.open).mock.calls[0];
    expect(mockFiles.get(new URL(url).pathname)?.toString()).toBe(BACKUP_FILE.text);
  });

  it.each([
    { success: true, expected: 'shared' },
    { success: false, expected: 'cancelled' },
  ])('returns $expected if success is $success', async ({ success, expected }) => {
    jest.mocked(Share.open).mockResolvedValue({ success, message: '' });

    expect(await fileService.shareFile(BACKUP_FILE)).toBe(expected);
  });
});

describe('deleteCachedFiles', () => {
  it('deletes a shared file', async () => {
    await fileService.shareFile(BACKUP_FILE);

    await fileService.deleteCachedFiles();

    expect(mockFiles.size).toBe(0);
  });

  it('resolves if nothing was shared', async () => {
    await expect(fileService.deleteCachedFiles()).resolves.toBeUndefined();
  });
});

describe('pickFile', () => {
  it('returns the undecoded bytes of a file at the size limit', async () => {
    mockPickedFile([0xff, 0xfe, 0x7b, 0], MAX_BYTE_COUNT);

    const outcome = await fileService.pickFile(MAX_BYTE_COUNT);

    expect(outcome).toEqual({ kind: 'picked', bytes: Uint8Array.of(0xff, 0xfe, 0x7b, 0) });
  });

  it('deletes its local copy', async () => {
    mockPickedFile([1], 1);

    await fileService.pickFile(MAX_BYTE_COUNT);

    expect(mockFiles.size).toBe(0);
  });

  it('does not copy a file whose reported size exceeds the limit', async () => {
    mockPickedFile([1, 2, 3, 4, 5], 5);

    expect(await fileService.pickFile(MAX_BYTE_COUNT)).toEqual({ kind: 'too_large' });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('does not read an oversized file of unreported size', async () => {
    mockPickedFile([1, 2, 3, 4, 5], null);

    expect(await fileService.pickFile(MAX_BYTE_COUNT)).toEqual({ kind: 'too_large' });
    expect(readFile).not.toHaveBeenCalled();
  });

  it('returns cancelled if the user closes the picker', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileService.pickFile(MAX_BYTE_COUNT)).toEqual({ kind: 'cancelled' });
  });

  it('rejects if the picker fails', async () => {
    jest.mocked(pick).mockRejectedValue(new Error('No activity'));

    await expect(fileService.pickFile(MAX_BYTE_COUNT)).rejects.toThrow('No activity');
  });

  it('rejects if the file cannot be copied', async () => {
    mockPickedFile([1], 1);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', sourceUri: 'content://file', copyError: 'ENOSPC' }]);

    await expect(fileService.pickFile(MAX_BYTE_COUNT)).rejects.toThrow('ENOSPC');
  });
});
