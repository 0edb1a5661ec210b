import type { FilePicker, FileSystem, PhotoPicker, PickedFile } from '../../../src/shared/services';
import { createPickedFile } from '../../standins/pickedFile';
import { createSharing } from './browserSharing';

export function openFileChooser(
  attributes: Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>>,
): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' }, attributes);
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function readBytes(file: File): Promise<Uint8Array> {
  return new Uint8Array(await file.arrayBuffer());
}

export function createPickedFiles(fileSystem: FileSystem, files: File[]): Promise<PickedFile[]> {
  return Promise.all(
    files.map(async file =>
      createPickedFile(fileSystem, { name: file.name, bytes: await readBytes(file) }),
    ),
  );
}

export function createFilePicker(fileSystem: FileSystem): FilePicker {
  return {
    pickFiles: async ({ allowsMultiple }) =>
      createPickedFiles(fileSystem, await openFileChooser({ multiple: allowsMultiple })),
    exportFiles: paths => createSharing(fileSystem).shareFiles(paths),
  };
}

/** Like the phone's picker, it passes a photo through if it is small or cannot be decoded. */
async function reducePhoto(file: File, maxDimension: number): Promise<File> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap || Math.max(bitmap.width, bitmap.height) <= maxDimension) return file;
  const scale = maxDimension / Math.max(bitmap.width, bitmap.height);
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return new File([await canvas.convertToBlob({ type: 'image/jpeg' })], file.name);
}

async function choosePhotos(maxCount: number): Promise<File[]> {
  const files = await openFileChooser({ accept: 'image/*', multiple: maxCount > 1 });
  return files.slice(0, maxCount);
}

export function createPhotoPicker(fileSystem: FileSystem): PhotoPicker {
  const pickPhotos: PhotoPicker['pickPhotos'] = async ({ maxCount, maxDimension }) => {
    const photos = (await choosePhotos(maxCount)).map(file => reducePhoto(file, maxDimension));
    return createPickedFiles(fileSystem, await Promise.all(photos));
  };
  return {
    pickPhotos,
    async pickOriginalPhotos({ maxCount, maxDimension }) {
      const files = await choosePhotos(maxCount);
      return (await createPickedFiles(fileSystem, files)).map((pickedFile, index) => ({
        ...pickedFile,
        readReducedCopy: async () => readBytes(await reducePhoto(files[index], maxDimension)),
      }));
    },
    takePhoto: async options => (await pickPhotos({ ...options, maxCount: 1 })).at(0) ?? null,
  };
}
