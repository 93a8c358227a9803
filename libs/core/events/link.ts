import { idSchema } from '../../common/models/fields';

const EVENT_PREFIX = 'daymoon://event/';

export const eventLink = (id: string) => EVENT_PREFIX + id;

/** The event that a link names, or null when it names none. */
export function eventIdFromLink(url: string): string | null {
  const id = url.startsWith(EVENT_PREFIX) && url.slice(EVENT_PREFIX.length);
  return idSchema.safeParse(id).data ?? null;
}
