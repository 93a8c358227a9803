import { z } from 'zod';

export const idSchema = z.guid();

/** An ISO instant, such as `2027-01-07T09:41:00.000Z`. */
export const instantSchema = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
]);

/** A wall time, `HH:mm`. */
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
