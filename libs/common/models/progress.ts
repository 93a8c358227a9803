import { z } from 'zod';
import { instantSchema } from './fields';

export const achievementSchema = z.object({
  /** Any text, so that a later release's achievements pass through this one. */
  key: z.string(),
  unlockedAt: instantSchema.nullable(),
});

/** The run of local days, ending on `lastDate`, that the app was opened on. */
const streakSchema = z.object({ lastDate: z.iso.date(), days: z.int().min(1) });

export const progressSchema = z.object({
  achievements: z.array(achievementSchema).default([]),
  /** The keys of unlocks that the user has not been told of yet. */
  unannounced: z.array(z.string()).default([]),
  streak: streakSchema.nullable().default(null),
  lastBackupAt: instantSchema.nullable().default(null),
});

export type Achievement = z.infer<typeof achievementSchema>;
export type Streak = z.infer<typeof streakSchema>;
export type Progress = z.infer<typeof progressSchema>;
