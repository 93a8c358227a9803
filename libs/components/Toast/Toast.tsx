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

/** Shows short notices over the app. They never take a touch. */
export function ToastHost({ children }: PropsWithChildren) {
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<{ text: string; icon: IconName }[]>([]);
  const show = useCallback(
    (text: string, icon: IconName = 'checkmark-circle') => {
      AccessibilityInfo.announceForAccessibility(text);
      setToasts(shown => [
        ...shown.filter(toast => toast.text !== text),
        { text, icon },
      ]);
    },
    [],
  );

  useEffect(() => {
    if (toasts.length > 0) {
      const timer = setTimeout(() => setToasts([]), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [toasts]);

  return (
    <ToastContext value={show}>
      {children}
      {toasts.length > 0 && (
        <View style={[styles.shelf, { marginBottom: insets.bottom }]}>
          <View role="status" style={styles.toast} testID="toast">
            {toasts.map(({ text, icon }) => (
              <View key={text} style={styles.line}>
                <Icon name={icon} color={theme.accent} />
                <Label variant="section" style={styles.text}>
                  {text}
                </Label>
              </View>
            ))}
          </View>
        </View>
      )}
    </ToastContext>
  );
}
