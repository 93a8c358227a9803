import { useState } from 'react';
import { View } from 'react-native';
import {
  WIDGET_STYLES,
  type WidgetScene,
  type WidgetStyle,
} from '../../../libs/common/models/widget';
import { Button } from '../../../libs/components/Button/Button';
import { Group } from '../../../libs/components/Group/Group';
import { IconButton } from '../../../libs/components/IconButton/IconButton';
import { OptionRow } from '../../../libs/components/OptionRow/OptionRow';
import { Page } from '../../../libs/components/Page/Page';
import { WidgetPicture } from '../../../libs/components/WidgetPicture/WidgetPicture';
import { useLocale } from '../../../libs/providers/locale';
import { TILES } from '../../../libs/styles/theme';
import { styles } from './style';

const OPTIONS = {
  light: { icon: 'sunny', color: TILES.gold },
  dark: { icon: 'moon', color: TILES.indigo },
} as const;

export interface StyleChoiceProps {
  scene: WidgetScene;
  onSave(look: WidgetStyle): Promise<void>;
  onCancel(): void;
}

export function StyleChoice({ scene, onSave, onCancel }: StyleChoiceProps) {
  const { t } = useLocale();
  const [chosen, setChosen] = useState(scene.look);
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  function save() {
    setStatus('saving');
    onSave(chosen).catch(() => setStatus('failed'));
  }

  return (
    <Page
      title={t('widgets.style')}
      leading={
        <IconButton
          icon="close"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          busy={status === 'saving'}
          onPress={save}
        />
      }
    >
      <View style={styles.wallpaper}>
        <View style={styles[scene.size]}>
          <WidgetPicture {...scene} look={chosen} />
        </View>
      </View>
      <Group error={status === 'failed' ? t('widgets.saveFailed') : undefined}>
        <View role="radiogroup" aria-label={t('widgets.style')}>
          {WIDGET_STYLES.map(look => (
            <OptionRow
              key={look}
              {...OPTIONS[look]}
              title={t(`widgets.${look}`)}
              checked={look === chosen}
              onPress={() => setChosen(look)}
            />
          ))}
        </View>
      </Group>
    </Page>
  );
}
