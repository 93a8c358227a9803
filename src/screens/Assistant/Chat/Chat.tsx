import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../libs/components/Button/Button';
import { useDialog } from '../../../../libs/components/Dialog/useDialog';
import { Group } from '../../../../libs/components/Group/Group';
import { Label } from '../../../../libs/components/Label/Label';
import { SectionTitle } from '../../../../libs/components/SectionTitle/SectionTitle';
import { useAppDispatch, useAppSelector } from '../../../../libs/redux/hooks';
import { chatCleared } from '../../../../libs/redux/slices/assistant';
import { Bubble } from './Bubble';
import { useStyles } from './style';

/** Older messages wait behind a button, so that the newest are in reach. */
const SHOWN_AT_FIRST = 6;

export function Chat({ onAnswerShown }: { onAnswerShown(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const chat = useAppSelector(state => state.assistant.chat);
  const newest = chat.at(-1)?.id;
  const revealed = useRef(newest);
  const [whole, setWhole] = useState(false);
  const shown = whole ? chat : chat.slice(-SHOWN_AT_FIRST);

  function reveal() {
    if (revealed.current !== newest) {
      revealed.current = newest;
      onAnswerShown();
    }
  }

  async function clear() {
    const question = {
      title: t('ai.chat.clear'),
      confirmLabel: t('common.delete'),
    };
    if (await dialog.confirm({ ...question, destructive: true })) {
      dispatch(chatCleared());
    }
  }

  return (
    <View testID="ai-chat">
      <SectionTitle>{t('ai.chat.title')}</SectionTitle>
      {chat.length === 0 ? (
        <Group padded>
          <Label variant="callout" tone="secondary">
            {t('ai.chat.empty')}
          </Label>
        </Group>
      ) : (
        <View style={styles.messages}>
          {shown.length < chat.length && (
            <Button
              compact
              kind="plain"
              label={t('ai.chat.earlier')}
              onPress={() => setWhole(true)}
            />
          )}
          {shown.map(({ id, role, text }) => (
            <Bubble key={id} role={role} text={text} />
          ))}
          <View key={`after ${newest}`} onLayout={reveal}>
            <Button
              compact
              kind="plain"
              label={t('ai.chat.clear')}
              onPress={clear}
            />
          </View>
        </View>
      )}
    </View>
  );
}
