import { createAction } from '@reduxjs/toolkit';
import type { Category } from '../common/models/category';
import type { CountdownEvent } from '../common/models/event';
import type { Achievement } from '../common/models/progress';
import type { Preferences } from '../common/models/settings';
import type { Region } from '../common/services/system';

/** The phone was read again: on a start, a resume, a new day or a background task. */
export const woke = createAction<{
  now: number;
  region: Region;
  /** False in a background task, which the user does not see. */
  inFront: boolean;
}>('app/woke');

/** A backup's outcome, which takes effect in one step. */
export const dataRestored = createAction<{
  events: CountdownEvent[];
  categories: Category[];
  achievements: Achievement[];
  preferences?: Preferences;
}>('app/dataRestored');

/** Each slice returns to what it holds after "Delete all data". */
export const dataErased = createAction('app/dataErased');
