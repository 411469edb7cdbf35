import Clipboard from '@react-native-clipboard/clipboard';

import type { ClipboardService } from '../services/AppServices';

export function createNativeClipboardService(): ClipboardService {
  return {
    readText: () => Clipboard.getString(),
    writeText: async (text) => Clipboard.setString(text),
  };
}
