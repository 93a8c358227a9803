import { Pressable, View, type ViewProps } from 'react-native';
import { styles } from '../Touchable/style';

interface SummaryButtonProps extends Pick<
  ViewProps,
  'children' | 'style' | 'testID' | 'tabIndex' | 'accessibilityHint'
> {
  /** What a screen reader says in place of the texts inside. */
  label: string;
  onPress?(): void;
  /** Takes the room that its parent has to spare. */
  grows?: boolean;
}

/**
 * A row or a card that is one stop for a screen reader. A button's own label
 * has to repeat its visible text, so the summary labels the content, from
 * which every platform then names the button.
 */
export function SummaryButton({
  label,
  children,
  style,
  testID,
  grows,
  ...press
}: SummaryButtonProps) {
  return (
    <Pressable
      role="button"
      {...press}
      style={({ pressed }) => [
        grows && styles.grows,
        pressed && styles.pressed,
      ]}
    >
      <View
        collapsable={false}
        role="group"
        aria-label={label}
        style={style}
        testID={testID}
      >
        {children}
      </View>
    </Pressable>
  );
}
