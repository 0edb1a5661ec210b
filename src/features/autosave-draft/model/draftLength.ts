import sumBy from 'lodash-es/sumBy';

export const MAX_DRAFT_LENGTH = 1_000_000;

export class DraftTooLongError extends Error {}

/** Throws if the string fields of `draft` exceed `MAX_DRAFT_LENGTH` together. */
export function checkDraftLength(draft: object): void {
  const length = sumBy(Object.values(draft), value =>
    typeof value === 'string' ? value.length : 0,
  );
  if (length > MAX_DRAFT_LENGTH)
    throw new DraftTooLongError(`length ${length} exceeds MAX_DRAFT_LENGTH`);
}
