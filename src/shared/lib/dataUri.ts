import { fromByteArray } from 'base64-js';

export function buildDataUri(mediaType: string, bytes: Uint8Array): string {
  return `data:${mediaType};base64,${fromByteArray(bytes)}`;
}
