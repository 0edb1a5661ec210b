export * from './byteStreams';
export * from './encryptedFiles';
export * from './encryptedStreams';
export * from './errors';
export type { EncryptionContext } from './header';
export * from './keys';
