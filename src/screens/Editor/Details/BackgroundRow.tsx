import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Backdrop } from '../../../../libs/components/Backdrop/Backdrop';
import { Button } from '../../../../libs/components/Button/Button';
import { DeniedBanner } from '../../../../libs/components/DeniedBanner/DeniedBanner';
import { useEventLook } from '../../../../libs/components/EventTile/useEventLook';
import { Note } from '../../../../libs/components/Note/Note';
import { Pill } from '../../../../libs/components/Pill/Pill';
import { Row } from '../../../../libs/components/Row/Row';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import { Wrap } from '../../../../libs/components/Wrap/Wrap';
import { useAppDispatch } from '../../../../libs/redux/hooks';
import { pickPhoto, releasePhotos } from '../../../../libs/redux/thunks/photos';
import { TILES } from '../../../../libs/styles/theme';
import { GenerateBackground } from '../../Assistant/GenerateBackground';
import { styles } from '../style';
import { useField } from '../useField';

export function BackgroundRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [photo, setPhoto] = useField('backgroundUri');
  const [title] = useField('title');
  const [icon] = useField('icon');
  const [categoryId] = useField('categoryId');
  const { color } = useEventLook({ icon, categoryId });
  const [open, setOpen] = useState(false);
  const [status, setStatus] = useState<
    'picking' | 'picked' | 'cancelled' | 'denied' | 'failed'
  >();
  const close = () => setOpen(false);

  // New photos are held until the editor closes. Those that it did not save then go.
  const [held] = useState<string[]>([]);
  useEffect(
    () => () => {
      dispatch(releasePhotos(held));
    },
    [dispatch, held],
  );

  function adopt(name: string) {
    held.push(name);
    setPhoto(name);
  }

  async function pick() {
    setStatus('picking');
    const result = await dispatch(pickPhoto('gallery'));
    setStatus(result.status);
    if (result.status === 'picked') {
      adopt(result.name);
    }
  }

  return (
    <>
      <Row
        icon="image"
        color={TILES.blue}
        title={t('editor.background')}
        value={t(photo ? 'editor.photo' : 'common.none')}
        onPress={() => setOpen(true)}
        testID="editor-background"
      />
      <Sheet title={t('editor.background')} visible={open} onClose={close}>
        <View style={styles.preview}>
          <Backdrop photo={photo} color={color} />
        </View>
        {status === 'denied' && (
          <DeniedBanner icon="images" text={t('editor.photoDenied')} />
        )}
        {status === 'failed' && <Note error>{t('editor.photoFailed')}</Note>}
        <Wrap>
          <Pill
            icon="images"
            label={t('editor.choosePhoto')}
            busy={status === 'picking'}
            onPress={pick}
            testID="photo-pick"
          />
          {photo && (
            <Pill
              danger
              icon="trash-outline"
              label={t('editor.removePhoto')}
              onPress={() => setPhoto(null)}
              testID="photo-remove"
            />
          )}
        </Wrap>
        <GenerateBackground title={title} onPhoto={adopt} />
        <Button
          label={t('common.done')}
          onPress={close}
          testID="background-done"
        />
      </Sheet>
    </>
  );
}
