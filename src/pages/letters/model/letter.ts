export const LETTERS_RESOURCE = 'letters';

export const MAX_LABEL_LENGTH = 40;

export const MAX_BODY_LENGTH = 100_000;

/** JSON writes a character in at most 6 bytes, so the longest body seals to about 800 kB. */
export const MAX_LETTER_FILE_BYTES = 2_000_000;

/** What a QR code holds. */
export interface Card {
  label: string;
  /** Standard padded base64. */
  publicKey: string;
}

export interface MyCard extends Card {
  secretKey: string;
}

export interface Correspondent extends Card {
  id: string;
  addedAt: number;
}

export type LetterDirection = 'in' | 'out';

export interface Letter {
  id: string;
  /** Null for a failed letter, and for a draft without a recipient. */
  correspondentId: string | null;
  correspondentLabel: string | null;
  /** The id inside the box. Null unless the letter is sealed or opened. */
  messageId: string | null;
  direction: LetterDirection;
  state: 'draft' | 'sealed' | 'opened' | 'failed';
  /** For a draft, its last change. For a failed letter, its import. */
  sentAt: number;
  body: string;
}

export type LetterDraft = Pick<Letter, 'id' | 'correspondentId' | 'body'>;

/** The part of a letter that is sealed. */
export interface LetterMessage {
  id: string;
  sentAt: number;
  body: string;
}
