import { z } from 'zod';
import { alarmsSchema } from '../../common/models/alarms';
import { assistantSchema } from '../../common/models/assistant';
import { calendarLinksSchema } from '../../common/models/calendarLinks';
import { categorySchema } from '../../common/models/category';
import {
  type CountdownEvent,
  countdownEventSchema,
} from '../../common/models/event';
import { progressSchema } from '../../common/models/progress';
import { setAsideSchema } from '../../common/models/setAside';
import { settingsSchema } from '../../common/models/settings';
import { dateProblem } from '../../core/calendar/validate';
import type { RootState } from '../root';
import { fields, records, type Salvage } from './salvage';

// Where code cannot be generated, zod hands back the schema as it is.
const compiledEventSchema = z.compile(countdownEventSchema);

const isEvent = (item: unknown): item is CountdownEvent =>
  compiledEventSchema.validate(item) && dateProblem(item) === null;

/** The slices that are stored, each with its check. */
export const STORED_SLICES = {
  events: records(isEvent, ({ id }) => id),
  categories: records(
    item => categorySchema.validate(item),
    ({ id }) => id,
  ),
  setAside: records(item => setAsideSchema.validate(item)),
  settings: fields(settingsSchema),
  progress: fields(progressSchema),
  alarms: fields(alarmsSchema),
  calendarLinks: fields(calendarLinksSchema),
  assistant: fields(assistantSchema),
} satisfies { [Name in keyof RootState]?: Salvage<RootState[Name]> };

type StoredName = keyof typeof STORED_SLICES;

export type StoredState = Pick<RootState, StoredName>;

export const STORED_NAMES = Object.keys(STORED_SLICES) as StoredName[];

export const snapshotOf = (state: StoredState) =>
  Object.fromEntries(
    STORED_NAMES.map(name => [name, state[name]]),
  ) as StoredState;
