import { useTranslation } from 'react-i18next';
import type {
  Dated,
  InLanguage,
  Today,
} from '../../../../libs/common/models/aiRequest';
import { Row } from '../../../../libs/components/Row/Row';
import { parseDate } from '../../../../libs/core/calendar/wallText';
import { LANGUAGES } from '../../../../libs/localization/languages';
import { useLocale } from '../../../../libs/providers/locale';
import { TILES } from '../../../../libs/styles/theme';
import { useSentDate } from './useSentDate';

function TodayRow({ today }: { today: Today }) {
  const { t, list, hijriDate } = useLocale();
  const dates = [
    useSentDate(today.gregorian),
    hijriDate(parseDate(today.hijri)),
  ];
  return (
    <Row
      icon="time"
      color={TILES.orange}
      title={t('common.today')}
      subtitle={list([...dates, today.zone])}
    />
  );
}

export function ContextRows({ language, today }: InLanguage & Partial<Dated>) {
  const { t } = useTranslation();
  return (
    <>
      {today && <TodayRow today={today} />}
      <Row
        icon="language"
        color={TILES.indigo}
        title={t('settings.language')}
        value={LANGUAGES[language].name}
      />
    </>
  );
}
