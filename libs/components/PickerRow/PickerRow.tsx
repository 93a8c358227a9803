import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../common/services/views';
import { useLocale } from '../../providers/locale';
import { useServices } from '../../providers/services';
import { useTheme } from '../../providers/theme';
import { Button } from '../Button/Button';
import { Group } from '../Group/Group';
import { Row, type RowProps } from '../Row/Row';
import { Sheet } from '../Sheet/Sheet';

interface PickerRowProps extends RowProps {
  picker: Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange'>;
}

/** A row that opens the platform's date or time picker. */
export function PickerRow({ picker, ...row }: PickerRowProps) {
  const { t } = useTranslation();
  const { views } = useServices();
  const locale = useLocale();
  const theme = useTheme();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const control = (
    <views.DateTimePicker
      {...picker}
      onClose={close}
      label={row.title}
      locale={locale.tag}
      uses24Hour={locale.uses24Hour}
      dark={theme.dark}
      accent={theme.accent}
    />
  );
  return (
    <>
      <Row {...row} onPress={() => setOpen(true)} />
      {views.pickerIsDialog ? (
        open && control
      ) : (
        <Sheet title={row.title} visible={open} onClose={close}>
          <Group padded>{control}</Group>
          <Button
            label={t('common.done')}
            onPress={close}
            testID="picker-done"
          />
        </Sheet>
      )}
    </>
  );
}
