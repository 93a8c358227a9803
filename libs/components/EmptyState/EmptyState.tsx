import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../providers/theme';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Label } from '../Label/Label';
import { styles } from './style';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text?: string;
}

/** Says why there is nothing to see. Its children are the ways forward. */
export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  const theme = useTheme();
  return (
    <View style={styles.empty}>
      <IconTile
        round
        size={84}
        icon={icon}
        color={theme.accentTint}
        iconColor={theme.accent}
      />
      <Label role="heading" variant="title" centred>
        {title}
      </Label>
      {!!text && (
        <Label tone="secondary" centred>
          {text}
        </Label>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
