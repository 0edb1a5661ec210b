import { z } from 'zod';
import { commonLocales, getTranslate } from '../../../shared/i18n';
import { contactsLocales } from '../locales';
import { MAX_FIELD_LENGTH, type ContactFields } from './contact';

/** Returns the editor's rules. Its output is trimmed, and has no empty phone or email rows. */
export function buildContactSchema(
  formatNumber: (value: number) => string,
): z.ZodType<ContactFields, ContactFields> {
  const t = getTranslate(contactsLocales);
  const tooLongMessage = t('tooLong', { limit: formatNumber(MAX_FIELD_LENGTH) });
  const text = z.string().trim().max(MAX_FIELD_LENGTH, tooLongMessage);

  // Both patterns are loose: extensions, short codes and non-ASCII addresses are all valid.
  const phone = text.regex(/^$|\p{Nd}/u, t('invalid.phones'));
  const email = text.regex(/^$|^[^\s@]+@[^\s@]+$/, t('invalid.emails'));

  return z
    .object({
      name: text.min(1, getTranslate(commonLocales)('nameRequired')),
      phones: z.array(z.object({ value: phone, label: text })),
      emails: z.array(z.object({ value: email, label: text })),
      street: text,
      city: text,
      region: text,
      postalCode: text,
      country: text,
      note: text,
    })
    .transform(fields => ({
      ...fields,
      phones: fields.phones.filter(({ value }) => value !== ''),
      emails: fields.emails.filter(({ value }) => value !== ''),
    }));
}
