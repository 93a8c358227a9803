import { View } from 'react-native';
import { Label } from '../Label/Label';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
  /** A dot before the label. */
  color?: string;
  testID?: string;
}

export function Chip({
  selected,
  color,
  role = 'checkbox',
  ...props
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={selected}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {color && (
          <View
            style={[
              styles.dot,
              selected ? styles.selectedDot : { backgroundColor: color },
            ]}
          />
        )}
        <Label
          variant="section"
          tone={selected ? 'onAccent' : 'text'}
          style={styles.label}
        >
          {props.label}
        </Label>
      </View>
    </Touchable>
  );
}
