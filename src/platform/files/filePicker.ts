import {
  errorCodes,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { getBaseName } from '../../shared/lib';
import type { FilePicker, PickedFile } from '../../shared/services';
import { getErrorCode } from '../nativeError';
import { mapDiskFullError } from './diskSpace';
import { exportToChosenLocation } from './fileExport';
import { fileSystem } from './fileSystem';
import { decodeFileUri } from './fileUri';

// `types.allFiles` would also offer iOS packages, which are directories.
const IOS_REGULAR_FILE_TYPE = 'public.data';

function createPickedFile({ uri, name, size }: DocumentPickerResponse): PickedFile {
  const source = decodeFileUri(uri);
  return {
    name: name ?? getBaseName(source),
    sizeBytes: size,
    copyTo: destinationPath => fileSystem.copyFile(source, destinationPath),
    async release() {
      // In import mode iOS returns a temporary copy, but Android returns the user's original.
      if (Platform.OS === 'ios') await fileSystem.deletePath(source);
    },
  };
}

export async function mapCancellation<T>(request: Promise<T>): Promise<T | 'cancelled'> {
  try {
    return await request;
  } catch (error) {
    if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) return 'cancelled';
    throw error;
  }
}

export const filePicker: FilePicker = {
  async pickFiles({ allowsMultiple }) {
    const type = Platform.OS === 'ios' ? IOS_REGULAR_FILE_TYPE : types.allFiles;
    const result = await mapCancellation(
      pick({ mode: 'import', type, allowMultiSelection: allowsMultiple }),
    );
    return result === 'cancelled' ? [] : result.map(createPickedFile);
  },
  async exportFiles(paths) {
    const result = await mapDiskFullError(mapCancellation(exportToChosenLocation(paths)));
    return result !== 'cancelled';
  },
};
