import { useEffect, useState } from 'react';
import { useDataStore } from './storageContext';
import { useStoreQuery } from './storeQueries';

// An encrypted store returns the image itself as the URI, so unused URIs are dropped soon.
const IMAGE_URI_CACHE_MS = 5_000;

export interface ImageUriState {
  uri: string | undefined;
  isError: boolean;
}

export function useImageUri(path: string): ImageUriState {
  const query = useStoreQuery(['imageUri', path], store => store.media.getImageUri(path), {
    gcTime: IMAGE_URI_CACHE_MS,
  });
  return { uri: query.data, isError: query.isError };
}

export type OpenedFileState =
  { status: 'pending' | 'error' } | { status: 'success'; absolutePath: string };

/** Keeps the media file at `path` open while the component is mounted. */
export function useOpenedFile(path: string): OpenedFileState {
  const { media } = useDataStore();
  const [result, setResult] = useState<{ path: string; state: OpenedFileState } | null>(null);

  useEffect(() => {
    const opening = media.openFile(path).then(
      file => {
        setResult({ path, state: { status: 'success', absolutePath: file.absolutePath } });
        return file;
      },
      () => setResult({ path, state: { status: 'error' } }),
    );
    return () => {
      opening.then(file => file?.close());
    };
  }, [media, path]);

  return result?.path === path ? result.state : { status: 'pending' };
}
