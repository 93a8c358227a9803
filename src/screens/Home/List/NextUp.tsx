import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EventBadge } from '../../../../libs/components/EventBadge/EventBadge';
import { Figures } from '../../../../libs/components/Figures/Figures';
import { Label } from '../../../../libs/components/Label/Label';
import { SummaryButton } from '../../../../libs/components/SummaryButton/SummaryButton';
import type { AgendaItem } from '../../../../libs/core/agenda/agenda';
import { useTheme } from '../../../../libs/providers/theme';
import { useLiveItem } from '../useLiveItem';
import { useStyles } from './style';

export function NextUp({ item }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const { countdown, when, press } = useLiveItem(item);
  return (
    <SummaryButton
      {...press}
      label={t('home.nextUp', { when: press.label })}
      style={styles.nextUp}
      testID="next-up"
    >
      <View style={styles.heading}>
        <EventBadge icon={item.event.icon} color={theme.onAccent} />
        <View style={styles.titles}>
          <Label variant="title" tone="onAccent" numberOfLines={2}>
            {item.event.title}
          </Label>
          <Label variant="section" weight="regular" tone="onAccent">
            {t('home.nextUp', { when })}
          </Label>
        </View>
      </View>
      <Figures countdown={countdown} tone="onAccent" />
    </SummaryButton>
  );
}
