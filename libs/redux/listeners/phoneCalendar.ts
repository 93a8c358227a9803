import type { CalendarLink } from '../../common/models/calendarLinks';
import type { CountdownEvent } from '../../common/models/event';
import type { PhoneCalendar } from '../../common/services/phoneCalendar';
import { eventLink } from '../../core/events/link';
import { entryFor, type WantedEntry } from '../../core/phoneCalendar/entry';
import type { RootState } from '../root';
import { selectAt } from '../selectors/context';
import { entryLinked, entryUnlinked } from '../slices/calendarLinks';
import { calendarLinksSet } from '../slices/events';
import { entriesChecked, permissionsRead } from '../slices/permissions';
import type { AppThunk, Listener } from '../types';

interface Job {
  eventId: string;
  link?: CalendarLink;
  lastId: string | null;
  wanted?: WantedEntry;
}

/** The events whose entries may be out of step, and the links with no event. */
function jobsOf(state: RootState, now: number): Job[] {
  const at = selectAt(state, now);
  const unclaimed = new Map(Object.entries(state.calendarLinks.byEvent));
  const writes: Job[] = [];
  for (const event of state.events) {
    if (event.addToDeviceCalendar) {
      const link = unclaimed.get(event.id);
      const wanted = entryFor(event, at);
      unclaimed.delete(event.id);
      if (
        state.permissions.entriesInDoubt ||
        link?.written !== wanted.version
      ) {
        const lastId = link ? link.entryId : event.deviceCalendarEventId;
        writes.push({ eventId: event.id, link, lastId, wanted });
      }
    }
  }
  const removals = [...unclaimed].map(([eventId, link]) => ({
    eventId,
    link,
    lastId: link.entryId,
  }));
  return [...removals, ...writes];
}

/**
 * An id alone proves nothing: a sync can change it or give it to another
 * entry, and a write that was cut short never stored it.
 */
async function locate(
  calendar: PhoneCalendar,
  { eventId, link, lastId, wanted }: Job,
): Promise<string[]> {
  const mark = eventLink(eventId);
  const known = lastId && (await calendar.holds(lastId, mark)) ? [lastId] : [];
  const day = link?.day ?? wanted?.entry.day;
  if (day === undefined || (known.length > 0 && link?.written)) {
    return known;
  }
  return [...new Set([...known, ...(await calendar.search(mark, day))])];
}

const bringInStep =
  (job: Job): AppThunk<Promise<void>> =>
  async (dispatch, _, { services: { calendar }, flush }) => {
    const { eventId, link, wanted } = job;
    const setLink = (next: CalendarLink) =>
      dispatch(entryLinked({ eventId, link: next }));
    // The calendar must never get ahead of what a restart would load.
    const store = async () => {
      if (!(await flush())) {
        throw new Error('The change is not stored yet.');
      }
    };
    const removeAll = async (ids: string[]) => {
      for (const id of ids) {
        await calendar.remove(id);
      }
    };

    const found = await locate(calendar, job);
    if (!wanted) {
      await store();
      await removeAll(found);
      dispatch(entryUnlinked(eventId));
      return;
    }

    const { entry, version } = wanted;
    const [entryId = null, ...doubles] = found;
    await removeAll(doubles);
    if (link?.written && entryId === null) {
      // The user removed it in the calendar itself.
      dispatch(calendarLinksSet({ [eventId]: { addToDeviceCalendar: false } }));
      dispatch(entryUnlinked(eventId));
      return;
    }
    if (link?.written === version) {
      if (link.entryId !== entryId) {
        setLink({ ...link, entryId });
      }
      return;
    }

    const { day } = entry;
    if (
      link?.written !== null ||
      link.entryId !== entryId ||
      link.day !== day
    ) {
      setLink({ entryId, day, written: null });
    }
    await store();
    if (entryId !== null && (await calendar.update(entryId, entry))) {
      setLink({ entryId, day, written: version });
    } else {
      await removeAll(found.slice(0, 1));
      setLink({ entryId: await calendar.create(entry), day, written: version });
    }
  };

/** The links are the record. An event's own field is a copy of its link's id. */
const copyIdsToEvents: AppThunk = (dispatch, getState) => {
  const { events, calendarLinks } = getState();
  const linkedId = (event: CountdownEvent) =>
    event.addToDeviceCalendar
      ? (calendarLinks.byEvent[event.id]?.entryId ??
        event.deviceCalendarEventId)
      : null;
  const changes = events
    .filter(event => event.deviceCalendarEventId !== linkedId(event))
    .map(event => [event.id, { deviceCalendarEventId: linkedId(event) }]);
  if (changes.length > 0) {
    dispatch(calendarLinksSet(Object.fromEntries(changes)));
  }
};

/** One entry's failure stops no other. Its link makes the next run try again. */
const runJobs =
  (jobs: Job[]): AppThunk<Promise<'denied' | 'failed' | null>> =>
  async (dispatch, _, { services: { calendar } }) => {
    if (jobs.length > 0 && !(await calendar.hasPermission())) {
      return 'denied';
    }
    let failed = false;
    for (const job of jobs) {
      await dispatch(bringInStep(job)).catch(() => (failed = true));
    }
    return failed ? 'failed' : null;
  };

export const phoneCalendarListener: Listener = {
  inputs: state => [
    state.events,
    state.settings.hijriShift,
    state.storage.writeFailed,
  ],
  async run(dispatch, getState, { services: { system } }) {
    const jobs = jobsOf(getState(), system.now());
    dispatch(entriesChecked());
    const calendarProblem = await dispatch(runJobs(jobs));
    dispatch(permissionsRead({ calendarProblem }));
    dispatch(copyIdsToEvents);
  },
};
