/** Photos make up most of a large file. */
export const MAX_VCARD_FILE_BYTES = 64_000_000;

export const MAX_CARD_COUNT = 50_000;

export const MAX_PROPERTY_COUNT = 1_000;

export class VcardFileError extends Error {
  constructor(readonly reason: 'notVcard' | 'tooManyCards') {
    super(`The vCard file was refused with reason "${reason}"`);
  }
}

export interface CardFailure {
  /** The card's position in its file, from 1. */
  cardNumber: number;
  reason: 'incomplete' | 'malformed' | 'unknownCharset' | 'empty' | 'tooLong';
}

/** One card is unreadable. The other cards of its file are not affected. */
export class CardError extends Error {
  constructor(readonly reason: CardFailure['reason']) {
    super(`The card was refused with reason "${reason}"`);
  }
}
