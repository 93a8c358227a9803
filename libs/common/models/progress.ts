import { z } from 'zod';
import { instantSchema } from './fields';

export const achievementSchema = z.object({
  key: z.string(),
  unlockedAt: instantSchema.nullable(),
});

export const progressSchema = z.object({
  achievements: z.array(achievementSchema).default([]),
  /** The run of local days, ending on `lastDate`, that the app was opened on. */
  streak: z
    .object({ lastDate: z.iso.date(), days: z.int().min(1) })
    .nullable()
    .default(null),
  lastBackupAt: instantSchema.nullable().default(null),
});

export type Achievement = z.infer<typeof achievementSchema>;
export type Progress = z.infer<typeof progressSchema>;
