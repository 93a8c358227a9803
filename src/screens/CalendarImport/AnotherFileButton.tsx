import { useTranslation } from 'react-i18next';
import { Button } from '../../../libs/components/Button/Button';
import { useChooseFile } from './useChooseFile';

export function AnotherFileButton() {
  const { t } = useTranslation();
  const { choose, choosing } = useChooseFile();
  return (
    <Button
      label={t('calendarImport.chooseAnother')}
      busy={choosing}
      onPress={choose}
      testID="import-another"
    />
  );
}
