import Share, { type ShareOptions } from 'react-native-share';
import type { Sharing } from '../../shared/services';
import { getFileUri } from './fileUri';

async function openShareSheet(options: ShareOptions): Promise<boolean> {
  return (await Share.open({ ...options, failOnCancel: false })).success;
}

export const sharing: Sharing = {
  shareFiles(paths) {
    const urls = paths.map(getFileUri);
    // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    return openShareSheet(urls.length === 1 ? { url: urls[0] } : { urls });
  },
  shareText: text => openShareSheet({ message: text }),
};
