import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../libs/common/limits';
import { useEventLook } from '../../../../libs/components/EventTile/useEventLook';
import { Group } from '../../../../libs/components/Group/Group';
import { IconTile } from '../../../../libs/components/IconTile/IconTile';
import { InputRow } from '../../../../libs/components/InputRow/InputRow';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import { Touchable } from '../../../../libs/components/Touchable/Touchable';
import { useField } from '../useField';
import { IconGrid } from './IconGrid';
import { styles } from './style';

export function TitleSection() {
  const { t } = useTranslation();
  const [title, setTitle, error] = useField('title');
  const [icon, setIcon] = useField('icon');
  const [categoryId] = useField('categoryId');
  const look = useEventLook({ icon, categoryId });
  const [choosing, setChoosing] = useState(false);
  const problem =
    error?.type === 'too_big'
      ? t('common.tooLong', { limit: LIMITS.title })
      : error && t('editor.errors.titleRequired');

  return (
    <Group error={problem}>
      <InputRow
        leading={
          <Touchable
            label={t('editor.icon')}
            onPress={() => setChoosing(true)}
            testID="editor-icon"
          >
            <IconTile {...look} size={44} />
          </Touchable>
        }
        variant="title"
        label={t('editor.title')}
        value={title}
        onChangeText={setTitle}
        enterKeyHint="done"
        style={styles.title}
        testID="editor-title"
      />
      <Sheet
        title={t('editor.icon')}
        visible={choosing}
        onClose={() => setChoosing(false)}
      >
        <IconGrid
          selected={look}
          onChoose={name => {
            setIcon(name);
            setChoosing(false);
          }}
        />
      </Sheet>
    </Group>
  );
}
