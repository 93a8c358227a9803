import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useStyles } from './style';

const LARGE_TEXT = 1.3;

/** A small card, and one stop for a screen reader. Three fill a line, or two of large text. */
export function Tile({
  label,
  style,
  ...props
}: ViewProps & { label: string }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      {...props}
      accessible
      role="listitem"
      aria-label={label}
      style={[styles.tile, fontScale >= LARGE_TEXT && styles.wideTile, style]}
    />
  );
}
