import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { FileStore } from '@/lib/device/types';
import type { AppServices } from '@/lib/services';

const TOKEN_FILE = 'dev-push-token';

/** Gives the device one lasting token. The dev server only records pushes, so none arrives. */
export function localPush(files: FileStore): NonNullable<AppServices['push']> {
  return {
    async register() {
      const token = files.read(TOKEN_FILE) ?? randomUUID();
      await files.write(TOKEN_FILE, token);
      return { token, platform: Platform.OS };
    },
    onReceive: () => () => {},
  };
}
