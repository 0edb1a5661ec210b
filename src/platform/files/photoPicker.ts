import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { getBaseName, splitExtension } from '../../shared/lib';
import {
  ImageDecodeError,
  type OriginalPhoto,
  type PhotoPicker,
  type PickedFile,
} from '../../shared/services';
import { mapDiskFullError } from './diskSpace';
import { fileSystem } from './fileSystem';
import { decodeFileUri } from './fileUri';

// Any value below 1 forces re-encoding, which converts HEIC to JPEG and drops location metadata.
const JPEG_QUALITY = 0.9;
// Android's photo picker throws for a limit above MediaStore.getPickImagesMaxLimit().
const MAX_SELECTION_COUNT = 100;

// The library's patch adds both fields.
type PatchedOptions = OptionsCommon & { includeOriginal?: boolean };
type PatchedAsset = Asset & { originalUri?: string };

function buildOptions(maxDimension: number): OptionsCommon {
  return {
    mediaType: 'photo',
    maxWidth: maxDimension,
    maxHeight: maxDimension,
    quality: JPEG_QUALITY,
    assetRepresentationMode: 'compatible',
  };
}

function getAssetPath(asset: PatchedAsset, field: 'uri' | 'originalUri'): string {
  const uri = asset[field];
  if (uri === undefined) throw new Error(`Asset with fileName "${asset.fileName}" has no ${field}`);
  return decodeFileUri(uri);
}

function createPickedFile(path: string, { fileName }: Asset): PickedFile {
  const copyName = getBaseName(path);
  return {
    // On Android, `fileName` keeps the extension from before a conversion.
    name: splitExtension(fileName ?? copyName).stem + splitExtension(copyName).extension,
    sizeBytes: null,
    copyTo: destinationPath => fileSystem.moveFile(path, destinationPath),
    release: () => fileSystem.deletePath(path),
  };
}

function createReducedPhoto(asset: Asset): PickedFile {
  return {
    ...createPickedFile(getAssetPath(asset, 'uri'), asset),
    sizeBytes: asset.fileSize ?? null,
  };
}

function createOriginalPhoto(asset: PatchedAsset): OriginalPhoto {
  const originalPath = getAssetPath(asset, 'originalUri');
  const reducedPath = getAssetPath(asset, 'uri');
  return {
    ...createPickedFile(originalPath, asset),
    async readReducedCopy() {
      // Android returns the original in place of a copy that it failed to make.
      if (reducedPath === originalPath)
        throw new ImageDecodeError(`uri equals originalUri ${asset.uri}`);
      return fileSystem.readFile(reducedPath);
    },
    async release() {
      await fileSystem.deletePath(originalPath);
      await fileSystem.deletePath(reducedPath);
    },
  };
}

function parseResponse(response: ImagePickerResponse): Asset[] {
  const { assets, didCancel, errorCode, errorMessage } = response;
  if (didCancel) return [];
  if (!assets) throw new Error(`Image picker failed with errorCode ${errorCode}: ${errorMessage}`);
  return assets;
}

async function pickFromLibrary<Photo extends PickedFile>(
  maxCount: number,
  options: PatchedOptions,
  createPhoto: (asset: PatchedAsset) => Photo,
): Promise<Photo[]> {
  // The library reads a limit of 0 as unlimited.
  if (maxCount < 1) throw new RangeError(`maxCount ${maxCount} is less than 1`);
  const selectionLimit = Math.min(maxCount, MAX_SELECTION_COUNT);
  const assets = await mapDiskFullError(
    launchImageLibrary({ ...options, selectionLimit }).then(parseResponse),
  );
  const photos = assets.map(createPhoto);
  // Android without the system photo picker falls back to a dialog that ignores the limit.
  await Promise.all(photos.slice(maxCount).map(photo => photo.release()));
  return photos.slice(0, maxCount);
}

export const photoPicker: PhotoPicker = {
  pickPhotos: ({ maxCount, maxDimension }) =>
    pickFromLibrary(maxCount, buildOptions(maxDimension), createReducedPhoto),
  pickOriginalPhotos: ({ maxCount, maxDimension }) =>
    pickFromLibrary(
      maxCount,
      // In any other mode, iOS converts HEIC to JPEG before it hands the photo over.
      { ...buildOptions(maxDimension), assetRepresentationMode: 'current', includeOriginal: true },
      createOriginalPhoto,
    ),
  async takePhoto({ maxDimension }) {
    const assets = parseResponse(await launchCamera(buildOptions(maxDimension)));
    return assets.map(createReducedPhoto).at(0) ?? null;
  },
};
