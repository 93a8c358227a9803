import { LIMITS } from '../../common/limits';
import type { PickedFile } from '../../common/services/files';
import {
  type Candidate,
  SKIP_REASONS,
  type Skipped,
} from '../../core/calendarFile/entry';
import { readEntries } from '../../core/calendarFile/read';
import { removeQuietly } from '../removeQuietly';
import { selectAt, selectLocale } from '../selectors/context';
import type { AppThunk } from '../types';

/** Hermes has it, though React Native's types leave it out. */
declare function atob(base64: string): string;

export interface ImportPreview {
  candidates: Candidate[];
  skipped: Skipped[];
}

export type FileProblem = 'tooLarge' | 'unreadable' | 'noEntries' | 'tooMany';

/** Between slices the app draws and takes touches. */
const ENTRIES_A_SLICE = 250;

const pause = () => new Promise<void>(resolve => setTimeout(resolve, 0));

const changedFirst = (a: Candidate, b: Candidate) =>
  Math.sign(b.changes.length) - Math.sign(a.changes.length);

const byReason = (a: Skipped, b: Skipped) =>
  SKIP_REASONS.indexOf(a.reason) - SKIP_REASONS.indexOf(b.reason);

/** Null when cancelled. */
export const pickCalendarFile =
  (): AppThunk<Promise<PickedFile | FileProblem | null>> =>
  (_, __, { services }) =>
    services.documents
      .pick(LIMITS.calendarFileBytes)
      .catch(() => 'unreadable' as const);

/** Says what a picked file would add, and removes the picked copy. It changes nothing. */
export const previewCalendarFile =
  ({ path }: PickedFile): AppThunk<Promise<ImportPreview | FileProblem>> =>
  async (_, getState, { services: { files, system } }) => {
    const candidates: Candidate[] = [];
    const skipped: Skipped[] = [];
    try {
      const bytes = atob(await files.read(path, 'base64'));
      const state = getState();
      const entries = readEntries(bytes, {
        at: selectAt(state, system.now()),
        events: state.events,
        categories: state.categories,
        untitled: selectLocale(state).t('calendarImport.untitled'),
      });
      for (const entry of entries) {
        if ('event' in entry) {
          candidates.push(entry);
        } else {
          skipped.push(entry);
        }
        if (candidates.length > LIMITS.events) {
          return 'tooMany';
        }
        if ((candidates.length + skipped.length) % ENTRIES_A_SLICE === 0) {
          await pause();
        }
      }
    } catch {
      return 'unreadable';
    } finally {
      await removeQuietly(files, path);
    }
    return candidates.length + skipped.length === 0
      ? 'noEntries'
      : {
          candidates: candidates.sort(changedFirst),
          skipped: skipped.sort(byReason),
        };
  };
