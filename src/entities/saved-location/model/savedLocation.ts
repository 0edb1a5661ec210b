import { z } from 'zod';
import { defineSetting } from '../../../shared/storage';
import { isSupportedTimeZone } from './zonedDate';

const savedLocationSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  isManual: z.boolean(),
  // A backup can come from a phone that knows other zone names.
  timeZone: z.string().refine(isSupportedTimeZone),
});

export type SavedLocation = z.infer<typeof savedLocationSchema>;

/** The location that Sun and Compass share. It is null until the user sets one. */
export const savedLocationSetting = defineSetting(
  'app.savedLocation',
  savedLocationSchema.nullable(),
  null,
);
