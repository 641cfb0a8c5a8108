import { ActionError } from '@goreto/core/startup';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharingService } from './types';

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const sharing: SharingService = {
  async shareFile({ name, mimeType, content }) {
    getDirectory().create({ idempotent: true });
    const file = new File(getDirectory(), name);
    if ('url' in content) {
      await File.downloadFileAsync(content.url, file, { idempotent: true }).catch(() => {
        throw new ActionError('unreachable');
      });
    } else {
      file.write(content.data, { encoding: content.encoding });
    }
    await shareAsync(file.uri, { mimeType });
  },

  async shareText(message) {
    await Share.share({ message });
  },

  removeFiles() {
    if (getDirectory().exists) getDirectory().delete();
  },
};
