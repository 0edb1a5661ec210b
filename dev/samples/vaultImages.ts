import { saveDocument } from '../../src/entities/document';
import { generateId } from '../../src/shared/lib';
import type { DataStore } from '../../src/shared/storage';

/** Fills `store` in one transaction. Each image is a file of its own, and also its thumbnail. */
export function addVaultImages(
  { database, media }: DataStore,
  imageCount: number,
  bytes: Uint8Array,
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (let index = 0; index < imageCount; index++) {
      const path = await media.writeFile('.jpg', bytes);
      await saveDocument(transaction, {
        id: generateId(),
        kind: 'image',
        name: `Photo ${index}`,
        extension: '.jpg',
        path,
        thumbnailPath: path,
        previewPath: null,
        sizeBytes: bytes.length,
        pageCount: null,
        lastPosition: null,
        createdAt: index,
      });
    }
  });
}
