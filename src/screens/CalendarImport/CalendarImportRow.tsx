import { useTranslation } from 'react-i18next';
import { Row } from '../../../libs/components/Row/Row';
import { TILES } from '../../../libs/styles/theme';
import { useChooseFile } from './useChooseFile';

export function CalendarImportRow() {
  const { t } = useTranslation();
  const { choose, choosing } = useChooseFile();
  return (
    <Row
      icon="calendar-number"
      color={TILES.orange}
      title={t('calendarImport.title')}
      subtitle={t('calendarImport.source')}
      disabled={choosing}
      onPress={choose}
      testID="calendar-import"
    />
  );
}
