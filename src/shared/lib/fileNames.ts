import { splitExtension } from './paths';

// File systems allow 255 bytes. The rest is kept for the extension and a " (2)" suffix.
const MAX_STEM_BYTES = 200;
// Reserved on Android's shared storage, on FAT drives and on Windows.
const RESERVED_CHARACTERS = /[/\\:*?"<>|\p{Cc}]/gu;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = Array.from(text).slice(0, maxByteCount);
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** Returns a file name that keeps every character of `name` that a file system accepts. */
export function buildFileName(name: string, extension: string): string {
  // A leading dot would hide the file, and ".." would name the parent directory.
  const stem = name.trim().replace(RESERVED_CHARACTERS, '-').replace(/^\./, '_');
  return `${truncateToBytes(stem, MAX_STEM_BYTES) || '_'}${extension}`;
}

/** Returns `typedName` without `extension`, for users who type the extension as part of a name. */
export function removeExtension(typedName: string, extension: string): string {
  const parts = splitExtension(typedName);
  return parts.extension.toLowerCase() === extension.toLowerCase() ? parts.stem : typedName;
}

/** Returns `fileNames` with " (2)", " (3)"… added to names that repeat, ignoring letter case. */
export function deduplicateFileNames(fileNames: string[]): string[] {
  const usedNames = new Set<string>();
  return fileNames.map(fileName => {
    const { stem, extension } = splitExtension(fileName);
    let uniqueName = fileName;
    for (let copyNumber = 2; usedNames.has(uniqueName.toLowerCase()); copyNumber++) {
      uniqueName = `${stem} (${copyNumber})${extension}`;
    }
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  });
}
