import {
  isKnownType,
  pickDirectory,
  saveDocuments,
  type SaveDocumentsOptions,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { AndroidScoped, FileSystem as FileAccess } from 'react-native-file-access';
import { deduplicateFileNames, getBaseName, splitExtension } from '../../shared/lib';
import { getFileUri } from './fileUri';

const DEFAULT_MIME_TYPE = 'application/octet-stream';

function getMimeType(fileName: string): string {
  const value = splitExtension(fileName).extension.slice(1).toLowerCase();
  return isKnownType({ kind: 'extension', value }).mimeType ?? DEFAULT_MIME_TYPE;
}

async function exportWithSaveDialog(options: SaveDocumentsOptions): Promise<void> {
  const results = await saveDocuments(options);
  const failure = results.find(result => result.error);
  if (failure) throw new Error(`saveDocuments failed for uri ${failure.uri}: ${failure.error}`);
}

async function exportToAndroidDirectory(paths: string[]): Promise<void> {
  const { uri } = await pickDirectory({ requestLongTermAccess: false });
  // `cp` overwrites a file that has the same name.
  const existingNames = await FileAccess.ls(uri);
  const uniqueNames = deduplicateFileNames([...existingNames, ...paths.map(getBaseName)]);
  for (const [index, fileName] of uniqueNames.slice(existingNames.length).entries()) {
    // `appendPath` percent-encodes the name once, but the native module decodes it twice.
    const destinationUri = AndroidScoped.appendPath(uri, fileName.replaceAll('%', '%25'));
    await FileAccess.cp(paths[index], destinationUri);
  }
}

/** Rejects with the document picker's cancellation code if the user cancels. */
export function exportToChosenLocation(paths: string[]): Promise<void> {
  const sourceUris = paths.map(getFileUri);
  // Without `copy`, iOS moves the files.
  if (Platform.OS === 'ios') return exportWithSaveDialog({ sourceUris, copy: true });
  // Android's save dialog takes one file, and cannot derive its name or type from a file URI.
  if (paths.length > 1) return exportToAndroidDirectory(paths);
  const fileName = getBaseName(paths[0]);
  return exportWithSaveDialog({ sourceUris, fileName, mimeType: getMimeType(fileName) });
}
