import type { EventRecord } from '../../common/models/event';

/**
 * The `updatedAt` of a change made now. It is later than the last even if the
 * clock was set back, so that a merge with an older backup keeps the change.
 */
export const nextStamp = ({ updatedAt }: EventRecord, now: number) =>
  new Date(Math.max(now, Date.parse(updatedAt) + 1)).toISOString();
