export type DocumentKind = 'file' | 'scan' | 'image';

/** The list in which a document appears. */
export type DocumentCollection = 'files' | 'images';

export interface StoredDocument {
  id: string;
  kind: DocumentKind;
  /** As the user wrote it, without the extension. */
  name: string;
  /** Includes its dot, or is empty. */
  extension: string;
  path: string;
  thumbnailPath: string | null;
  /** A reduced copy that the viewer shows in place of a photo that it cannot decode cheaply. */
  previewPath: string | null;
  sizeBytes: number;
  pageCount: number | null;
  lastPosition: string | null;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
}

export type DocumentFormat = 'pdf' | 'image' | 'other';

const IMAGE_EXTENSIONS = ['.jpg', '.jpeg', '.png', '.webp', '.gif', '.heic'];

export function getDocumentFormat(extension: string): DocumentFormat {
  const lowerCaseExtension = extension.toLowerCase();
  if (lowerCaseExtension === '.pdf') return 'pdf';
  return IMAGE_EXTENSIONS.includes(lowerCaseExtension) ? 'image' : 'other';
}

/** Every scan is a PDF, so its extension is left out. */
export function getDisplayName({ kind, name, extension }: StoredDocument): string {
  return kind === 'scan' ? name : `${name}${extension}`;
}
