import { LIMITS } from '../../common/limits';
import type { Alarm, Ring } from '../../common/models/alarms';
import type { CountdownEvent, Reminder } from '../../common/models/event';
import { DAY, HOUR } from '../calendar/days';
import { type At, todayOf } from '../calendar/zone';
import { alarmOf, basisOf, type Wording } from './alarm';
import { bellOf, fireTimeOn } from './fireTime';
import { snoozeId } from './ids';
import {
  type Due,
  liveSnoozes,
  ringOf,
  type Source,
  sourceFinder,
  upcomingRings,
} from './upcoming';

/** Android delivers an inexact alarm within this. After it, assume it is lost. */
const LATEST_DELIVERY = HOUR;

interface Known {
  events: readonly CountdownEvent[];
  snoozes: Ring[];
  pending: Alarm[];
  shown: Alarm[];
}

interface Outcome {
  /** Every alarm that should be armed for a time to come. */
  wanted: Alarm[];
  /** Were scheduled and can no longer ring by themselves. */
  missed: Alarm[];
  cancel: string[];
  dismiss: string[];
  snoozes: Ring[];
}

/** What has become of a pending alarm whose records have not changed. */
function fateOf(alarm: Alarm, { event, reminder }: Source, at: At) {
  const bell = bellOf(event, reminder, at.hijriShift);
  const day = alarm.occurrence + bell.series.shift;
  const isSnooze = alarm.id === snoozeId(alarm);
  // A new zone or Hijri correction can carry this across the present.
  const dueAt = isSnooze ? alarm.fireAt : fireTimeOn(bell, day, at.zone);
  if (dueAt > at.now) {
    return isSnooze ? 'snoozing' : 'ahead';
  }
  const waited = at.now - alarm.fireAt;
  if (waited >= 0 && waited <= LATEST_DELIVERY) {
    return 'arriving';
  }
  return at.now - dueAt < DAY || day >= todayOf(at) ? 'missed' : 'outdated';
}

/** Compares what the phone holds with what it should hold. */
export function reconcileAlarms(
  { events, snoozes, pending, shown }: Known,
  at: At,
  wording: Wording,
): Outcome {
  const findSource = sourceFinder(events, [...pending, ...shown]);
  const unchangedSource = (alarm: Alarm) => {
    const source = findSource(alarm);
    return source && basisOf(source) === alarm.basis ? source : undefined;
  };
  // Android lists an alarm for a moment after it has rung.
  const hasRung = ({ id, fireAt }: Alarm) =>
    shown.some(alarm => alarm.id === id && alarm.fireAt === fireAt);

  const arriving: string[] = [];
  const latestMissed = new Map<Reminder, Due>();
  const allSnoozes = new Map(snoozes.map(ring => [snoozeId(ring), ring]));
  for (const alarm of [...pending].sort((a, b) => a.fireAt - b.fireAt)) {
    const { id, occurrence } = alarm;
    const source = unchangedSource(alarm);
    if (!source || hasRung(alarm)) {
      continue;
    }
    const fate = fateOf(alarm, source, at);
    if (fate === 'arriving') {
      arriving.push(id);
    } else if (fate === 'missed' && !shown.some(item => item.id === id)) {
      const due = { ...source, id, occurrence, fireAt: at.now };
      latestMissed.set(source.reminder, due);
    } else if (fate === 'snoozing' && !allSnoozes.has(id)) {
      // It was armed while nothing could be stored.
      allSnoozes.set(id, alarm);
    }
  }

  const snoozed = liveSnoozes(events, [...allSnoozes.values()], at);
  const room = Math.max(0, LIMITS.notifications - arriving.length);
  const { rings, last } = upcomingRings(events, snoozed, at, room);
  const kept = new Set([...arriving, ...rings.map(({ id }) => id)]);
  return {
    wanted: rings.map(due => alarmOf(due, at, wording, due === last)),
    missed: [...latestMissed.values()].map(due => alarmOf(due, at, wording)),
    cancel: pending.map(({ id }) => id).filter(id => !kept.has(id)),
    dismiss: shown.filter(alarm => !unchangedSource(alarm)).map(({ id }) => id),
    snoozes: snoozed.map(ringOf),
  };
}
