import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../../../libs/components/IconButton/IconButton';
import { Label } from '../../../../libs/components/Label/Label';
import type { AgendaItem } from '../../../../libs/core/agenda/agenda';
import { CARD_HEIGHT, STRIP, styles } from './style';
import { useStackPosition } from './useStackPosition';
import { WalletCard } from './WalletCard';

/** The front card at the bottom, and as many strips of the next ones as fit above it. */
export function CardStack({ cards }: { cards: AgendaItem[] }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(0);
  const { front, position, dragging, drag, show } = useStackPosition(
    cards.length,
  );

  const scale = Math.max(1, fontScale * 0.7);
  const strip = STRIP * scale;
  const fitting = Math.floor((room - CARD_HEIGHT.least * scale) / strip);
  const behind = Math.max(0, Math.min(fitting, cards.length - 1));
  const height = Math.min(room - behind * strip, CARD_HEIGHT.most);
  const first = Math.max(0, front - 1);

  return (
    <>
      <GestureDetector gesture={drag}>
        <View
          onLayout={({ nativeEvent }) =>
            setRoom(old => nativeEvent.layout.height || old)
          }
          style={styles.stack}
          testID="wallet"
        >
          {cards.slice(first, front + behind + 2).map((item, offset) => {
            const index = first + offset;
            return (
              <WalletCard
                key={item.event.id}
                item={item}
                inFront={index === front}
                reachable={
                  !dragging && index >= front && index <= front + behind
                }
                place={{ index, position, behind, strip, height }}
              />
            );
          })}
        </View>
      </GestureDetector>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label={t('home.previousCard')}
          disabled={front === 0}
          onPress={() => show(front - 1)}
        />
        <View aria-live="polite">
          <Label variant="caption" tone="secondary" tabular>
            {t('home.cardPosition', {
              position: front + 1,
              total: cards.length,
            })}
          </Label>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('home.nextCard')}
          disabled={front === cards.length - 1}
          onPress={() => show(front + 1)}
        />
      </View>
    </>
  );
}
