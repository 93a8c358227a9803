import { View } from 'react-native';
import { Label } from '../../../../libs/components/Label/Label';
import { useLocale } from '../../../../libs/providers/locale';
import { useStyles } from './style';

interface TallyProps {
  lines: { label: string; count: number }[];
  testID: string;
}

export function Tally({ lines, testID }: TallyProps) {
  const locale = useLocale();
  const styles = useStyles();
  return (
    <View role="list" style={styles.panel} testID={testID}>
      {lines.map(({ label, count }) => (
        <View key={label} accessible role="listitem" style={styles.line}>
          <Label variant="callout" style={styles.lineLabel}>
            {label}
          </Label>
          <Label variant="callout" weight="semibold" tabular>
            {locale.number(count)}
          </Label>
        </View>
      ))}
    </View>
  );
}
