import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStyles } from './style';

/** The least width, at the usual text size, at which long words fit three to a line. */
const ROOM_FOR_THREE = 350;

/** A small card, and one stop for a screen reader. */
export function Tile({
  label,
  style,
  ...props
}: ViewProps & { label: string }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const cramped = useSafeAreaFrame().width / fontScale < ROOM_FOR_THREE;
  return (
    <View
      {...props}
      accessible
      role="listitem"
      aria-label={label}
      style={[styles.tile, cramped && styles.wideTile, style]}
    />
  );
}
