import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../../libs/components/Label/Label';
import { Meter } from '../../../libs/components/Meter/Meter';
import type { AgendaItem } from '../../../libs/core/agenda/agenda';
import { waitProgress } from '../../../libs/core/events/progress';
import { useAt } from '../../../libs/providers/clock';
import { styles } from './style';

export function Wait({ item }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const fraction = waitProgress(item.event, item, useAt());
  const label = t('detail.progress', { percent: Math.floor(fraction * 100) });
  return (
    <View style={styles.wait}>
      <Meter label={label} fraction={fraction} />
      <Label aria-hidden variant="caption" tone="secondary">
        {label}
      </Label>
    </View>
  );
}
