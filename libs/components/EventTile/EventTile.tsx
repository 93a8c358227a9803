import { IconTile } from '../IconTile/IconTile';
import { type EventLookSource, useEventLook } from './useEventLook';

interface EventTileProps {
  event: EventLookSource;
  size?: number;
}

export function EventTile({ event, size }: EventTileProps) {
  return <IconTile {...useEventLook(event)} size={size} />;
}
