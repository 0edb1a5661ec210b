import { createRequiredContext } from '../lib';
import type { Formatter } from './formatter';

export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');
