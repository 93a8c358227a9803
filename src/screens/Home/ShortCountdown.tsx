import { Label, type LabelProps } from '../../../libs/components/Label/Label';
import type { Countdown } from '../../../libs/core/calendar/countdown';
import { useLocale } from '../../../libs/providers/locale';

interface ShortCountdownProps extends LabelProps {
  countdown: Countdown;
}

export function ShortCountdown({ countdown, ...label }: ShortCountdownProps) {
  return (
    <Label
      variant="section"
      tone={countdown.kind === 'elapsed' ? 'secondary' : 'accent'}
      tabular
      {...label}
    >
      {useLocale().countdown(countdown)}
    </Label>
  );
}
