import { View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Backdrop } from '../../../../libs/components/Backdrop/Backdrop';
import { EventBadge } from '../../../../libs/components/EventBadge/EventBadge';
import { useEventLook } from '../../../../libs/components/EventTile/useEventLook';
import { Figures } from '../../../../libs/components/Figures/Figures';
import { Label } from '../../../../libs/components/Label/Label';
import { SummaryButton } from '../../../../libs/components/SummaryButton/SummaryButton';
import type { AgendaItem } from '../../../../libs/core/agenda/agenda';
import { useLocale } from '../../../../libs/providers/locale';
import { ShortCountdown } from '../ShortCountdown';
import { useLiveItem } from '../useLiveItem';
import { styles } from './style';

interface WalletCardProps {
  item: AgendaItem;
  inFront: boolean;
  /** False while it is out of sight or being dragged. */
  reachable: boolean;
  place: {
    index: number;
    /** The index at the front, which is fractional while the stack moves. */
    position: SharedValue<number>;
    /** How many cards show behind the front one, each by `strip`. */
    behind: number;
    strip: number;
    height: number;
  };
}

export function WalletCard({
  item,
  inFront,
  reachable,
  place,
}: WalletCardProps) {
  const { index, position, behind, strip, height } = place;
  const { event } = item;
  const { pair } = useLocale();
  const { color } = useEventLook(event);
  const { countdown, when, age, press } = useLiveItem(item);

  const placed = useAnimatedStyle(() => {
    const depth = index - position.value;
    // Past the front, a card drops out of the stack.
    const step = depth < 0 ? height : strip;
    return {
      opacity: interpolate(
        depth,
        [-1, -0.6, behind, behind + 1],
        [0, 1, 1, 0],
        'clamp',
      ),
      transform: [{ translateY: behind * strip - depth * step }],
    };
  });

  return (
    <Animated.View
      aria-hidden={!reachable}
      style={[styles.card, { height, zIndex: -index }, placed]}
    >
      <SummaryButton
        {...press}
        grows
        onPress={reachable ? press.onPress : undefined}
        tabIndex={reachable ? 0 : -1}
        style={styles.face}
        testID="wallet-card"
      >
        <Backdrop photo={event.backgroundUri} color={color} />
        <View style={[styles.heading, { height: strip }]}>
          <EventBadge icon={event.icon} />
          <Label
            variant="headline"
            tone="onPhoto"
            numberOfLines={2}
            style={styles.title}
          >
            {event.title}
          </Label>
          {!inFront && (
            <ShortCountdown
              countdown={countdown}
              tone="onPhoto"
              style={styles.short}
            />
          )}
        </View>
        <View>
          <Label variant="callout" tone="onPhoto" maxFontSizeMultiplier={1.3}>
            {pair(when, age)}
          </Label>
          <Figures countdown={countdown} tone="onPhoto" />
        </View>
      </SummaryButton>
    </Animated.View>
  );
}
