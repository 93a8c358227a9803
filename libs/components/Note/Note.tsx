import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Label } from '../Label/Label';
import { styles } from './style';

interface NoteProps {
  children: string;
  error?: boolean;
}

/** The small line under a group or a field. An error is announced. */
export function Note({ children, error }: NoteProps) {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(children);
    }
  }, [error, children]);

  return (
    <Label
      variant="caption"
      tone={error ? 'danger' : 'secondary'}
      role={error ? 'alert' : undefined}
      style={styles.note}
    >
      {children}
    </Label>
  );
}
