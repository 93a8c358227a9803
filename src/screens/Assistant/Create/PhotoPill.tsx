import { useTranslation } from 'react-i18next';
import type { ImageSource } from '../../../../libs/common/services/images';
import { useDialog } from '../../../../libs/components/Dialog/useDialog';
import { useAppDispatch } from '../../../../libs/redux/hooks';
import { readPhoto } from '../../../../libs/redux/thunks/aiMedia';
import { AiPill } from '../Controls/AiPill';
import { useDeniedDialog } from './useDeniedDialog';

const DENIED = {
  camera: 'ai.create.cameraDenied',
  gallery: 'editor.photoDenied',
} as const;

export function PhotoPill({
  onPhoto,
}: {
  onPhoto(photo: { base64: string }): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const showDenied = useDeniedDialog();

  async function pick() {
    const source = await dialog.choose<ImageSource>({
      title: t('editor.photo'),
      actions: [
        { key: 'camera', label: t('ai.create.camera'), kind: 'tinted' },
        { key: 'gallery', label: t('editor.choosePhoto'), kind: 'tinted' },
      ],
    });
    if (!source) {
      return;
    }
    const photo = await dispatch(readPhoto(source));
    if (photo === 'denied') {
      await showDenied(t(DENIED[source]));
    } else if (photo === 'failed') {
      await dialog.inform({ title: t('editor.photoFailed') });
    } else if (photo !== 'cancelled') {
      onPhoto(photo);
    }
  }

  return (
    <AiPill
      icon="camera"
      label={t('editor.photo')}
      onPress={pick}
      testID="ai-photo"
    />
  );
}
