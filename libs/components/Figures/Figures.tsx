import { View } from 'react-native';
import type { Countdown } from '../../core/calendar/countdown';
import { DURATION_UNITS } from '../../localization/durations';
import { useLocale } from '../../providers/locale';
import { Label } from '../Label/Label';
import { styles } from './style';

interface FiguresProps {
  countdown: Countdown;
  tone: 'onAccent' | 'onPhoto';
  variant?: 'figure' | 'hero';
}

/** The large countdown: days, hours and minutes, each with its unit. */
export function Figures({ countdown, tone, variant = 'figure' }: FiguresProps) {
  const { t, number, spokenCountdown } = useLocale();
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
        <View style={styles.figures}>
          {DURATION_UNITS.map(unit => (
            <View key={unit} style={styles.figure}>
              <Label variant={variant} tone={tone} tabular>
                {number(countdown[unit])}
              </Label>
              <Label variant="callout" tone={tone} maxFontSizeMultiplier={1.3}>
                {t(`time.unit.${unit}`, { count: countdown[unit] })}
              </Label>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
