import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../libs/components/Banner/Banner';
import { EmptyState } from '../../../libs/components/EmptyState/EmptyState';
import { Label } from '../../../libs/components/Label/Label';
import { Pill } from '../../../libs/components/Pill/Pill';
import { SectionTitle } from '../../../libs/components/SectionTitle/SectionTitle';
import { Wrap } from '../../../libs/components/Wrap/Wrap';
import { currentOccurrence } from '../../../libs/core/calendar/occurrence';
import type { Candidate } from '../../../libs/core/calendarFile/entry';
import { useAt } from '../../../libs/providers/clock';
import { styles } from './style';

interface PreviewHeaderProps {
  candidates: Candidate[];
  tickedCount: number;
  skippedCount: number;
  /** Ticks every event but these. */
  onUntick(ids: Set<string>): void;
}

export function PreviewHeader({
  candidates,
  tickedCount,
  skippedCount,
  onUntick,
}: PreviewHeaderProps) {
  const { t } = useTranslation();
  const at = useAt();
  const untick = (some: Candidate[]) =>
    onUntick(new Set(some.map(({ event }) => event.id)));
  const isPast = ({ event }: Candidate) => currentOccurrence(event, at).past;

  if (candidates.length === 0) {
    return (
      <EmptyState icon="file-tray" title={t('calendarImport.nothingNew')} />
    );
  }
  return (
    <View style={styles.header}>
      {candidates.some(({ changes }) => changes.length > 0) && (
        <Banner icon="warning" text={t('calendarImport.changedHint')} />
      )}
      <Wrap>
        <Pill label={t('home.sections.all')} onPress={() => untick([])} />
        <Pill
          label={t('home.sections.upcoming')}
          onPress={() => untick(candidates.filter(isPast))}
        />
        <Pill label={t('common.none')} onPress={() => untick(candidates)} />
      </Wrap>
      <View style={styles.counts}>
        <SectionTitle>
          {t('calendarImport.toAdd', {
            ticked: tickedCount,
            total: candidates.length,
          })}
        </SectionTitle>
        {skippedCount > 0 && (
          <Label variant="caption" tone="secondary">
            {t('calendarImport.skipped', { total: skippedCount })}
          </Label>
        )}
      </View>
    </View>
  );
}
