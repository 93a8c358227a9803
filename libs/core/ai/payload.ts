import type {
  ChatTurn,
  EventSummary,
  Today,
} from '../../common/models/aiRequest';
import { AI_LIMITS, type ChatMessage } from '../../common/models/assistant';
import type { EventRecord } from '../../common/models/event';
import { weekdayOf } from '../calendar/days';
import { dayToDate } from '../calendar/months';
import { currentOccurrence } from '../calendar/occurrence';
import { dateText, startAtText, ymdText } from '../calendar/wallText';
import { type At, todayOf, toWallTime } from '../calendar/zone';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export interface SummaryOptions {
  at: At;
  withNotes: boolean;
  categoryName(id: string | null): string | null;
}

export function describeToday(at: At): Today {
  const { day, minute } = toWallTime(at.now, at.zone);
  return {
    gregorian: startAtText(day, minute),
    hijri: ymdText(dayToDate('hijri', day, at.hijriShift)),
    weekday: WEEKDAYS[weekdayOf(day)],
    zone: at.zone,
  };
}

/** The only way from an event into a request. */
export function summarise(
  event: EventRecord,
  options: SummaryOptions,
): EventSummary {
  const { day, minute } = currentOccurrence(event, options.at);
  return {
    title: event.title,
    date: event.allDay ? dateText(day) : startAtText(day, minute),
    category: options.categoryName(event.categoryId),
    ...(options.withNotes && event.notes ? { notes: event.notes } : {}),
  };
}

/** The events nearest to today, by date. Notes go, nearest first, while they fit. */
export function summariseNearest(
  events: EventRecord[],
  options: SummaryOptions,
) {
  const today = todayOf(options.at);
  let room: number = AI_LIMITS.chatNotes;
  return events
    .map(event => ({
      event,
      distance: Math.abs(currentOccurrence(event, options.at).day - today),
    }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, AI_LIMITS.summaries)
    .map(({ event }) => {
      const withNotes = options.withNotes && event.notes.length <= room;
      room -= withNotes ? event.notes.length : 0;
      return summarise(event, { ...options, withNotes });
    })
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
}

/** An exchange that saw notes may quote them, so it goes only where they may. */
export const recentTurns = (
  chat: ChatMessage[],
  withNotes: boolean,
): ChatTurn[] =>
  chat
    .slice(-AI_LIMITS.history)
    .filter(message => withNotes || !message.withNotes)
    .map(({ role, text }) => ({ role, text }));
