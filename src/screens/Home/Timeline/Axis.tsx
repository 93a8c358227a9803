import { View } from 'react-native';
import { useStyles } from './style';

/** One stop's length of the timeline's line, with its dot. */
export function Axis({ color }: { color: string }) {
  const styles = useStyles();
  return (
    <View style={styles.axis}>
      <View style={styles.line} />
      <View style={[styles.dot, { backgroundColor: color }]} />
      <View style={styles.line} />
    </View>
  );
}
