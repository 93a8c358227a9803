import { Button, type ButtonProps } from '../Button/Button';
import { styles } from './style';

interface PillProps extends Omit<ButtonProps, 'kind' | 'compact' | 'style'> {
  danger?: boolean;
}

/** A tinted action. Several share a line inside a `Wrap`. */
export function Pill({ danger, ...props }: PillProps) {
  return (
    <Button
      {...props}
      compact
      kind={danger ? 'tintedDanger' : 'tinted'}
      style={styles.pill}
    />
  );
}
