import { z } from 'zod';
import { getPassphraseLength } from '../../../shared/crypto';

export const MIN_PASSPHRASE_LENGTH = 10;

export const passphraseFormSchema = z
  .object({
    passphrase: z.string().refine(text => getPassphraseLength(text) >= MIN_PASSPHRASE_LENGTH),
    confirmation: z.string(),
  })
  .refine(form => form.confirmation === form.passphrase, { path: ['confirmation'] });

export type PassphraseForm = z.infer<typeof passphraseFormSchema>;
