export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getDirectoryName(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

/** Splits `fileName` before its last dot. `extension` includes the dot, or is empty. */
export function splitExtension(fileName: string): { stem: string; extension: string } {
  const match = /^(.+)(\.[a-z0-9]{1,10})$/i.exec(fileName);
  return match ? { stem: match[1], extension: match[2] } : { stem: fileName, extension: '' };
}
