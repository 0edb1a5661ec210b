import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { getBaseName, splitExtension } from '../../shared/lib';
import type { PhotoPicker, PickedFile } from '../../shared/services';
import { fileSystem } from './fileSystem';
import { decodeFileUri } from './fileUri';

// Any value below 1 forces re-encoding, which converts HEIC to JPEG and drops location metadata.
const JPEG_QUALITY = 0.9;
// Android's photo picker throws for a limit above MediaStore.getPickImagesMaxLimit().
const MAX_SELECTION_COUNT = 100;

function buildOptions(maxDimension: number): OptionsCommon {
  return {
    mediaType: 'photo',
    maxWidth: maxDimension,
    maxHeight: maxDimension,
    quality: JPEG_QUALITY,
    assetRepresentationMode: 'compatible',
  };
}

function createPickedPhoto({ uri, fileName, fileSize }: Asset): PickedFile {
  if (uri === undefined) throw new Error(`Asset with fileName "${fileName}" has no uri`);
  const path = decodeFileUri(uri);
  const copyName = getBaseName(path);
  return {
    // On Android, `fileName` keeps the extension from before the conversion.
    name: splitExtension(fileName ?? copyName).stem + splitExtension(copyName).extension,
    sizeBytes: fileSize ?? null,
    copyTo: destinationPath => fileSystem.moveFile(path, destinationPath),
    release: () => fileSystem.deletePath(path),
  };
}

function parseResponse(response: ImagePickerResponse): PickedFile[] {
  const { assets, didCancel, errorCode, errorMessage } = response;
  if (didCancel) return [];
  if (!assets) throw new Error(`Image picker failed with errorCode ${errorCode}: ${errorMessage}`);
  return assets.map(createPickedPhoto);
}

export const photoPicker: PhotoPicker = {
  async pickPhotos({ maxCount, maxDimension }) {
    // The library reads a limit of 0 as unlimited.
    if (maxCount < 1) throw new RangeError(`maxCount ${maxCount} is less than 1`);
    const selectionLimit = Math.min(maxCount, MAX_SELECTION_COUNT);
    const photos = parseResponse(
      await launchImageLibrary({ ...buildOptions(maxDimension), selectionLimit }),
    );
    // Android without the system photo picker falls back to a dialog that ignores the limit.
    await Promise.all(photos.slice(maxCount).map(photo => photo.release()));
    return photos.slice(0, maxCount);
  },
  async takePhoto({ maxDimension }) {
    return parseResponse(await launchCamera(buildOptions(maxDimension))).at(0) ?? null;
  },
};
