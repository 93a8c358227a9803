import { useState } from 'react';
import type { Ymd } from '../../../../libs/common/models/event';
import { Button } from '../../../../libs/components/Button/Button';
import { PickerRow } from '../../../../libs/components/PickerRow/PickerRow';
import { Row } from '../../../../libs/components/Row/Row';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import { parseDate, ymdText } from '../../../../libs/core/calendar/wallText';
import type { When } from '../../../../libs/core/events/form';
import { useLocale } from '../../../../libs/providers/locale';
import { SUBJECTS } from '../../../../libs/styles/subjects';
import { HijriPicker } from '../HijriPicker/HijriPicker';

interface DateRowProps {
  when: When;
  onChange(date: Ymd): void;
}

export function DateRow({
  when: { calendar, date, repeat },
  onChange,
}: DateRowProps) {
  const { t, chosenDate } = useLocale();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const row = {
    ...SUBJECTS.date,
    title: t('editor.date'),
    value: chosenDate(calendar, date),
    testID: 'editor-date',
  };

  return calendar === 'gregorian' ? (
    <PickerRow
      {...row}
      picker={{
        mode: 'date',
        value: ymdText(date),
        onChange: text => onChange(parseDate(text)),
      }}
    />
  ) : (
    <>
      <Row {...row} onPress={() => setOpen(true)} />
      <Sheet title={row.title} visible={open} onClose={close}>
        <HijriPicker
          date={date}
          repeats={repeat !== 'none'}
          onChange={onChange}
        />
        <Button label={t('common.done')} onPress={close} testID="picker-done" />
      </Sheet>
    </>
  );
}
