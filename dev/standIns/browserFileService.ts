import type { FileService } from '../../src/services/AppServices';

const objectUrls: string[] = [];

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Shares by downloading, and picks with the browser's file chooser. */
export const browserFileService: FileService = {
  async shareFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    objectUrls.push(link.href);
    link.click();
    return 'shared';
  },
  async pickFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) {
      return { kind: 'cancelled' };
    }
    if (file.size > maxByteCount) {
      return { kind: 'too_large' };
    }
    return { kind: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  async deleteCachedFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
