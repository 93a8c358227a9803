import { View } from 'react-native';
import type { AgendaItem } from '../../../../libs/core/agenda/agenda';
import type { Shown } from '../../../../libs/core/agenda/filter';
import { sectionsOf } from '../../../../libs/core/agenda/sections';
import { OnThisDayBanner } from '../OnThisDayBanner';
import { CardStack } from './CardStack';
import { styles } from './style';

export function Wallet({ shown }: { shown: Shown }) {
  const cards = sectionsOf(shown).reduce<AgendaItem[]>(
    (all, { items }) => all.concat(items),
    [],
  );
  return (
    <View style={styles.wallet}>
      <OnThisDayBanner past={shown.past} />
      <CardStack cards={cards} />
    </View>
  );
}
