import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import type { DraftSource } from '../../../../libs/common/models/aiRequest';
import { Row } from '../../../../libs/components/Row/Row';
import { timeText } from '../../../../libs/core/calendar/wallText';
import { useLocale } from '../../../../libs/providers/locale';
import { TILES } from '../../../../libs/styles/theme';
import { styles } from './style';

export function SourceRow({ source }: { source: DraftSource }) {
  const { t } = useTranslation();
  const { digits } = useLocale();
  if ('text' in source) {
    return <Row icon="chatbubble" color={TILES.blue} title={source.text} />;
  }
  if ('audio' in source) {
    const length = digits(timeText(source.audio.seconds));
    return (
      <Row
        icon="mic"
        color={TILES.red}
        title={t('ai.create.recording')}
        value={length}
      />
    );
  }
  return (
    <Image
      accessible
      aria-label={t('editor.photo')}
      source={{ uri: `data:image/jpeg;base64,${source.photo.base64}` }}
      resizeMode="contain"
      style={styles.photo}
    />
  );
}
