import { View } from 'react-native';
import type { Countdown } from '../../core/calendar/countdown';
import { useLocale } from '../../providers/locale';
import { Label } from '../Label/Label';
import { Units } from './Units';

interface FiguresProps {
  countdown: Countdown;
  tone: 'onAccent' | 'onPhoto';
  variant?: 'figure' | 'hero';
}

/** The large countdown: days, hours and minutes, each with its unit. */
export function Figures({ countdown, tone, variant = 'figure' }: FiguresProps) {
  const { t, spokenCountdown } = useLocale();
  return (
    <View accessible role="timer" aria-label={spokenCountdown(countdown)}>
      {countdown.kind === 'elapsed' && (
        <Label variant="section" tone={tone}>
          {t('time.since')}
        </Label>
      )}
      {countdown.kind === 'today' ? (
        <Label variant={variant} tone={tone}>
          {t('common.today')}
        </Label>
      ) : (
        <Units duration={countdown} tone={tone} variant={variant} />
      )}
    </View>
  );
}
