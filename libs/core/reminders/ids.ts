import type { Ring } from '../../common/models/alarms';
import { dateText } from '../calendar/wallText';

type Named = Pick<Ring, 'reminderId' | 'occurrence'>;

/** The same in every plan, so that arming again replaces and never doubles. */
export const alarmId = ({ reminderId, occurrence }: Named) =>
  `${reminderId}/${dateText(occurrence)}`;

export const snoozeId = (ring: Named) => `${alarmId(ring)}/snooze`;
