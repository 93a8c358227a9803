import { View } from 'react-native';
import { useTheme } from '../../providers/theme';
import { Icon } from '../Icon/Icon';
import { Row, type RowProps } from '../Row/Row';
import { styles } from './style';

interface OptionRowProps extends Omit<RowProps, 'role' | 'trailing'> {
  checked: boolean;
  onPress(): void;
}

/** One of several rows, of which one is checked. */
export function OptionRow(props: OptionRowProps) {
  const theme = useTheme();
  return (
    <Row
      {...props}
      role="radio"
      trailing={
        <View style={styles.mark}>
          {props.checked && (
            <Icon name="checkmark" color={theme.accent} size={22} />
          )}
        </View>
      }
    />
  );
}
