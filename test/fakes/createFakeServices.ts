import { FakeNetworkMonitor } from '../../dev/standIns/FakeNetworkMonitor';
import type { AppServices, FileService } from '../../src/services/AppServices';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeSender } from './FakeSender';

export function createFakeServices(keyValueStorage = new FakeKeyValueStorage()) {
  const fileService: jest.Mocked<FileService> = {
    shareFile: jest.fn().mockResolvedValue('shared'),
    pickFile: jest.fn().mockResolvedValue({ kind: 'cancelled' }),
    deleteCachedFiles: jest.fn().mockResolvedValue(undefined),
  };
  return {
    sender: new FakeSender(),
    networkMonitor: new FakeNetworkMonitor(),
    keyValueStorage,
    fileService,
    hapticsService: { triggerFeedback: jest.fn() },
    clipboardService: {
      readText: jest.fn().mockResolvedValue(''),
      writeText: jest.fn().mockResolvedValue(undefined),
    },
    localeService: { getLanguageTag: () => 'en-GB', uses24HourClock: () => true },
  } satisfies AppServices;
}
