import {
  type PropsWithChildren,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { requiredContext } from '../../providers/requiredContext';
import { useTheme } from '../../providers/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Label } from '../Label/Label';
import { useStyles } from './style';

const SHOWN_MS = 3000;

const [ToastContext, useToast] =
  requiredContext<(text: string, icon?: IconName) => void>('useToast');

export { useToast };

/** Shows short notices one after another. They never take a touch. */
export function ToastHost({ children }: PropsWithChildren) {
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [queue, setQueue] = useState<{ text: string; icon: IconName }[]>([]);
  const show = useCallback(
    (text: string, icon: IconName = 'checkmark-circle') =>
      setQueue(waiting => [...waiting, { text, icon }]),
    [],
  );
  const toast = queue.at(0);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      const timer = setTimeout(() => setQueue(all => all.slice(1)), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View style={[styles.shelf, { marginBottom: insets.bottom }]}>
          <View role="status" style={styles.toast} testID="toast">
            <Icon name={toast.icon} color={theme.accent} />
            <Label variant="section" style={styles.text}>
              {toast.text}
            </Label>
          </View>
        </View>
      )}
    </ToastContext>
  );
}
