import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Achievement, progressSchema } from '../../common/models/progress';
import { uniteAchievements } from '../../core/stats/achievements';
import { extendStreak } from '../../core/stats/streak';
import { dataErased, dataRestored, woke } from '../actions';

const initialState = progressSchema.parse({});

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    backupMade(progress, { payload: instant }: PayloadAction<string>) {
      progress.lastBackupAt = instant;
    },
    achievementsUnlocked(
      progress,
      {
        payload,
      }: PayloadAction<{ unlocks: Achievement[]; announce: string[] }>,
    ) {
      progress.achievements = uniteAchievements(
        progress.achievements,
        payload.unlocks,
      );
      progress.unannounced.push(...payload.announce);
    },
    unlockAnnounced(progress, { payload: key }: PayloadAction<string>) {
      progress.unannounced = progress.unannounced.filter(due => due !== key);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(woke, (progress, { payload: { now, region, inFront } }) => {
        if (inFront) {
          const at = { now, zone: region.zone };
          progress.streak = extendStreak(progress.streak, at);
        }
      })
      .addCase(dataRestored, (progress, { payload }) => {
        progress.achievements = payload.achievements;
        progress.unannounced = [];
      })
      .addCase(dataErased, () => initialState),
});

export const { backupMade, achievementsUnlocked, unlockAnnounced } =
  progressSlice.actions;
