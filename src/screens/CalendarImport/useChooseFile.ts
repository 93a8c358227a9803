import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDialog } from '../../../libs/components/Dialog/useDialog';
import { useLocale } from '../../../libs/providers/locale';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { pickCalendarFile } from '../../../libs/redux/thunks/calendarFile';
import { describeProblem } from './wording';

/** Opens the file chooser, and then the preview of what was picked. */
export function useChooseFile() {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dialog = useDialog();
  const [choosing, setChoosing] = useState(false);

  async function choose() {
    setChoosing(true);
    const file = await dispatch(pickCalendarFile());
    setChoosing(false);
    if (typeof file === 'string') {
      dialog.inform({
        title: locale.t('calendarImport.failed'),
        message: describeProblem(file, locale),
      });
    } else if (file) {
      navigation.navigate('CalendarImport', { file });
    }
  }

  return { choose, choosing };
}
