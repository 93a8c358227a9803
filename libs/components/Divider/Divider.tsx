import { View } from 'react-native';
import { useStyles } from './style';

/** The line along the top of a row. By default it starts after the icon tile. */
export function Divider({ inset = 56 }: { inset?: number }) {
  return <View style={[useStyles().divider, { start: inset }]} />;
}
