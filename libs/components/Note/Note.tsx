import { Label } from '../Label/Label';
import { styles } from './style';

interface NoteProps {
  children: string;
  error?: boolean;
}

/** The small line under a group or a field. An error is announced. */
export function Note({ children, error }: NoteProps) {
  return (
    <Label
      variant="caption"
      tone={error ? 'danger' : 'secondary'}
      role={error ? 'alert' : undefined}
      aria-live={error ? 'polite' : undefined}
      style={styles.note}
    >
      {children}
    </Label>
  );
}
