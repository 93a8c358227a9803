import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatTurn } from '../../../../libs/common/models/aiRequest';
import { Label } from '../../../../libs/components/Label/Label';
import { useLocale } from '../../../../libs/providers/locale';
import { useStyles } from './style';

export function Bubble({ role, text }: ChatTurn) {
  const { t } = useTranslation();
  const { list } = useLocale();
  const styles = useStyles();
  const own = role === 'user';
  return (
    <View
      accessible
      role="article"
      aria-label={list([t(own ? 'ai.chat.you' : 'tabs.ai'), text])}
      style={[styles.bubble, styles[role]]}
    >
      <Label selectable variant="callout" tone={own ? 'onAccent' : 'text'}>
        {text}
      </Label>
    </View>
  );
}
