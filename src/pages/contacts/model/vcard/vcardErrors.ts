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
