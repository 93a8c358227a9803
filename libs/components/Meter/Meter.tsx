import { View } from 'react-native';
import { useStyles } from './style';

interface MeterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** A progress bar. */
export function Meter({ label, fraction }: MeterProps) {
  const styles = useStyles();
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}
