import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AI_LIMITS } from '../../../../libs/common/models/assistant';
import { Group } from '../../../../libs/components/Group/Group';
import { IconTile } from '../../../../libs/components/IconTile/IconTile';
import { Label } from '../../../../libs/components/Label/Label';
import { Meter } from '../../../../libs/components/Meter/Meter';
import { timeText } from '../../../../libs/core/calendar/wallText';
import { useLocale } from '../../../../libs/providers/locale';
import { useServices } from '../../../../libs/providers/services';
import { TILES } from '../../../../libs/styles/theme';
import { styles } from './style';

const TICK_MS = 250;

export function RecordingClock({ startedAt }: { startedAt: number }) {
  const { t } = useTranslation();
  const { digits } = useLocale();
  const { system } = useServices();
  const [now, setNow] = useState(startedAt);
  const limit = AI_LIMITS.recordingSeconds;
  const seconds = Math.min(limit, Math.max(0, now - startedAt) / 1000);

  useEffect(() => {
    const timer = setInterval(() => setNow(system.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [system]);

  return (
    <Group padded>
      <View style={styles.clock}>
        <IconTile round size={64} icon="mic" color={TILES.red} />
        <Label role="timer" variant="figure" centred tabular>
          {digits(timeText(Math.floor(seconds)))}
        </Label>
        <Label variant="callout" tone="secondary" centred>
          {t('ai.create.recordingHint')}
        </Label>
      </View>
      <Meter label={t('ai.create.recording')} fraction={seconds / limit} />
    </Group>
  );
}
