import { getBaseName } from '../../shared/lib';
import { fileSystem } from '../files/fileSystem';
import { decodeFileUri } from '../files/fileUri';
import { createRichTextInput } from './createRichTextInput';

export default createRichTextInput(uri => {
  const path = decodeFileUri(uri);
  return {
    name: getBaseName(path),
    sizeBytes: null,
    copyTo: destinationPath => fileSystem.moveFile(path, destinationPath),
    release: () => fileSystem.deletePath(path),
  };
});
