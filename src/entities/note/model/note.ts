export const MAX_PHOTO_COUNT = 2;

export interface NoteText {
  title: string;
  bodyHtml: string;
}

export interface PhotoPaths {
  path: string;
  thumbnailPath: string;
}

export interface NotePhoto extends PhotoPaths {
  id: number;
}

export interface Note extends NoteText {
  id: string;
  isPinned: boolean;
  createdAt: number;
  updatedAt: number;
  photos: NotePhoto[];
}

/** What a list row shows of a note. */
export interface NoteSummary extends Pick<Note, 'id' | 'isPinned' | 'updatedAt'> {
  /** The note's title, or else the start of its first line. Empty if it has only photos. */
  title: string;
  excerpt: string;
  thumbnailPath: string | null;
}
