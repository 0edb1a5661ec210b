import { Linking, Platform } from 'react-native';
import { FileSystem as FileAccess } from 'react-native-file-access';
import { getBaseName, getDirectoryName } from '../../shared/lib';
import type { IncomingFiles, PickedFile } from '../../shared/services';
import { fileSystem } from './fileSystem';
import { decodeFileUri } from './fileUri';

// On Android, a `file://` URL from another app could name one of this app's private files.
function isIncomingFileUrl(url: string): boolean {
  return url.startsWith(Platform.OS === 'ios' ? 'file://' : 'content://');
}

async function createIncomingFile(url: string): Promise<PickedFile> {
  const source = decodeFileUri(url);
  // A content provider need not answer the query for a name and a size.
  const [stat] = await Promise.allSettled([FileAccess.stat(source)]);
  const metadata = stat.status === 'fulfilled' ? stat.value : null;
  return {
    name: metadata?.filename ?? getBaseName(source),
    sizeBytes: metadata?.size ?? null,
    copyTo: destinationPath => fileSystem.copyFile(source, destinationPath),
    async release() {
      const isInboxCopy = Platform.OS === 'ios' && getDirectoryName(source).endsWith('Inbox');
      if (isInboxCopy) await fileSystem.deletePath(source);
    },
  };
}

// `getInitialURL` gives the same URL to each new subscriber.
let lastDeliveredUrl: string | null = null;

export const incomingFiles: IncomingFiles = {
  subscribe(listener) {
    async function deliverFile(url: string): Promise<void> {
      lastDeliveredUrl = url;
      if (isIncomingFileUrl(url)) listener(await createIncomingFile(url));
    }

    Linking.getInitialURL().then(url => {
      if (url && url !== lastDeliveredUrl) deliverFile(url);
    });
    const subscription = Linking.addEventListener('url', ({ url }) => deliverFile(url));
    return () => subscription.remove();
  },
};
