import { useTranslation } from 'react-i18next';
import { Row } from '../../../../libs/components/Row/Row';
import { todayOf, toWallTime } from '../../../../libs/core/calendar/zone';
import { useAt } from '../../../../libs/providers/clock';
import { useLocale } from '../../../../libs/providers/locale';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { TILES } from '../../../../libs/styles/theme';

function useLastBackupText() {
  const { t } = useTranslation();
  const locale = useLocale();
  const at = useAt();
  const madeAt = useAppSelector(state => state.progress.lastBackupAt);
  if (!madeAt) {
    return t('backup.never');
  }
  const made = toWallTime(Date.parse(madeAt), at.zone);
  const today = todayOf(at);
  return made.day === today
    ? t('common.today')
    : locale.when(made, true, today);
}

export function ExportRow({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="share-outline"
      color={TILES.blue}
      title={t('backup.export')}
      value={useLastBackupText()}
      onPress={onPress}
      testID="backup-export"
    />
  );
}
