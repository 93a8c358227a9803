import { View } from 'react-native';
import { useTheme } from '../../providers/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Label } from '../Label/Label';
import { Touchable } from '../Touchable/Touchable';
import { Wrap } from '../Wrap/Wrap';
import { styles } from './style';

interface BannerProps {
  icon: IconName;
  text: string;
  tone?: 'warning' | 'danger' | 'accent';
  actions?: { label: string; onPress(): void; testID?: string }[];
  testID?: string;
}

/** Says that something needs attention, and how to mend it. */
export function Banner({
  icon,
  text,
  tone = 'warning',
  actions,
  testID,
}: BannerProps) {
  const theme = useTheme();
  return (
    <View
      role="status"
      testID={testID}
      style={[styles.banner, { backgroundColor: theme[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={theme[tone]} size={22} />
      <View style={styles.body}>
        <Label variant="section" weight="regular">
          {text}
        </Label>
        {actions && (
          <Wrap style={styles.actions}>
            {actions.map(action => (
              <Touchable
                key={action.label}
                {...action}
                onPress={() => action.onPress()}
                style={styles.action}
              >
                <Label
                  variant="section"
                  tone={tone === 'warning' ? tone : 'text'}
                >
                  {action.label}
                </Label>
              </Touchable>
            ))}
          </Wrap>
        )}
      </View>
    </View>
  );
}
