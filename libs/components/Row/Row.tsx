import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../providers/locale';
import { useTheme } from '../../providers/theme';
import { Divider } from '../Divider/Divider';
import { Icon, type IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Label } from '../Label/Label';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';

export interface RowProps {
  title: string;
  subtitle?: string;
  value?: string;
  /** Controls in the value's place. */
  children?: ReactNode;
  /** Drawn on a tile of `color`. */
  icon?: IconName;
  color?: string;
  /** In place of the tile. */
  leading?: ReactNode;
  /** In place of the chevron that a pressable row has; null for none. */
  trailing?: ReactNode;
  tone?: 'text' | 'secondary' | 'accent' | 'danger';
  struck?: boolean;
  onPress?(): void;
  disabled?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  checked?: boolean;
  testID?: string;
}

/** One line of a `Group`, and one stop for a screen reader. */
export function Row(props: RowProps) {
  const { title, subtitle, value, icon, tone, onPress, testID } = props;
  const theme = useTheme();
  const locale = useLocale();
  const {
    leading = icon && (
      <IconTile icon={icon} color={props.color ?? theme.accent} />
    ),
    trailing = onPress && (
      <Icon name="chevron-forward" color={theme.secondary} size={18} />
    ),
  } = props;

  const content = (
    <>
      <Divider inset={leading ? undefined : 14} />
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Label
            tone={tone}
            weight={tone === 'accent' ? 'semibold' : undefined}
            style={props.struck && styles.struck}
          >
            {title}
          </Label>
          {!!subtitle && (
            <Label variant="caption" tone="secondary">
              {subtitle}
            </Label>
          )}
        </View>
        {!!value && (
          <Label variant="callout" tone="secondary">
            {value}
          </Label>
        )}
        {props.children}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable
      label={locale.list([title, subtitle, value])}
      role={props.role ?? 'button'}
      aria-checked={props.checked}
      disabled={props.disabled}
      onPress={() => onPress()}
      style={styles.row}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <View
      accessible={!trailing && !props.children}
      style={styles.row}
      testID={testID}
    >
      {content}
    </View>
  );
}
