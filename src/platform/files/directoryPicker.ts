import { pickDirectory, releaseSecureAccess } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem as FileAccess } from 'react-native-file-access';
import {
  DirectoryTooLargeError,
  type DirectoryPicker,
  type PickedDirectory,
} from '../../shared/services';
import { mapDiskFullError } from './diskSpace';
import { mapCancellation } from './filePicker';

const MAX_ENTRY_COUNT = 50_000;

async function listFiles(rootUri: string): Promise<PickedDirectory['files']> {
  const files: PickedDirectory['files'] = [];
  let entryCount = 0;

  async function visitDirectory(uri: string, namePrefix: string): Promise<void> {
    const entries = await FileAccess.statDir(uri);
    entryCount += entries.length;
    if (entryCount > MAX_ENTRY_COUNT) {
      throw new DirectoryTooLargeError(`entryCount ${entryCount} exceeds ${MAX_ENTRY_COUNT}`);
    }
    // On Android `path` is an opaque document URI, which must not be joined or decoded.
    for (const { filename, path, size, type } of entries) {
      if (filename.startsWith('.')) continue;
      const name = namePrefix + filename;
      if (type === 'directory') {
        await visitDirectory(path, `${name}/`);
      } else {
        files.push({
          name,
          sizeBytes: size,
          copyTo: destinationPath => mapDiskFullError(FileAccess.cp(path, destinationPath), size),
        });
      }
    }
  }

  await visitDirectory(rootUri, '');
  return files;
}

export const directoryPicker: DirectoryPicker = {
  async pickDirectory() {
    const result = await mapCancellation(pickDirectory({ requestLongTermAccess: false }));
    if (result === 'cancelled') return null;
    const { uri } = result;

    async function release(): Promise<void> {
      if (Platform.OS === 'ios') await releaseSecureAccess([uri]);
    }

    try {
      return { name: (await FileAccess.stat(uri)).filename, files: await listFiles(uri), release };
    } catch (error) {
      await release();
      throw error;
    }
  },
};
