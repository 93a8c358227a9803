import { ON_PHOTO } from '../../styles/theme';
import { knownIcon } from '../../styles/icons';
import { IconTile } from '../IconTile/IconTile';

/** An event's icon in a faint circle, for coloured cards and photos. */
export function EventBadge({ icon, color }: { icon: string; color?: string }) {
  return (
    <IconTile
      round
      size={38}
      icon={knownIcon(icon)}
      iconColor={color}
      color={ON_PHOTO.badge}
    />
  );
}
