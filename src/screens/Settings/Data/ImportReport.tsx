import { useTranslation } from 'react-i18next';
import { Label } from '../../../../libs/components/Label/Label';
import type { ImportSummary } from '../../../../libs/core/backup/merge';
import { Tally } from './Tally';

const ALWAYS_SHOWN = ['added', 'updated', 'kept'] as const;
const SHOWN_IF_ANY = ['removed', 'photoMissing', 'calendarOff'] as const;

export function ImportReport({ summary }: { summary: ImportSummary }) {
  const { t } = useTranslation();
  const shown = [
    ...ALWAYS_SHOWN,
    ...SHOWN_IF_ANY.filter(key => summary[key] > 0),
  ];
  return (
    <>
      <Tally
        testID="import-summary"
        lines={shown.map(key => ({
          label: t(`backup.summary.${key}`),
          count: summary[key],
        }))}
      />
      {summary.calendarOff > 0 && (
        <Label variant="caption" tone="secondary" centred>
          {t('backup.calendarOffText')}
        </Label>
      )}
    </>
  );
}
