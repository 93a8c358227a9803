import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { StackProps } from '../../../libs/common/routes';
import { EmptyState } from '../../../libs/components/EmptyState/EmptyState';
import { Page } from '../../../libs/components/Page/Page';
import { useLocale } from '../../../libs/providers/locale';
import { useTheme } from '../../../libs/providers/theme';
import { useAppDispatch } from '../../../libs/redux/hooks';
import {
  type FileProblem,
  type ImportPreview,
  previewCalendarFile,
} from '../../../libs/redux/thunks/calendarFile';
import { AnotherFileButton } from './AnotherFileButton';
import { Preview } from './Preview';
import { describeProblem } from './wording';

export function CalendarImport({ route }: StackProps<'CalendarImport'>) {
  const { file } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<ImportPreview | FileProblem>();

  useEffect(() => {
    setOutcome(undefined);
    dispatch(previewCalendarFile(file)).then(setOutcome);
  }, [dispatch, file]);

  if (typeof outcome === 'object') {
    return <Preview {...outcome} />;
  }
  return (
    <Page title={t('calendarImport.title')}>
      {outcome ? (
        <EmptyState
          icon="alert-circle"
          title={t('calendarImport.failed')}
          text={describeProblem(outcome, locale)}
        >
          <AnotherFileButton />
        </EmptyState>
      ) : (
        <EmptyState
          icon="document-text"
          title={t('calendarImport.reading')}
          text={file.name}
        >
          <ActivityIndicator aria-hidden color={theme.accent} />
        </EmptyState>
      )}
    </Page>
  );
}
