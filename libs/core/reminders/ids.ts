import type { Ring } from '../../common/models/alarms';
import { dateText } from '../calendar/wallText';

type Named = Omit<Ring, 'fireAt'>;

/**
 * The same in every plan, so that arming again replaces and never doubles. An
 * imported reminder's id need only be unique within its event.
 */
export const alarmId = ({ eventId, reminderId, occurrence }: Named) =>
  `${eventId}/${reminderId}/${dateText(occurrence)}`;

export const snoozeId = (ring: Named) => `${alarmId(ring)}/snooze`;
