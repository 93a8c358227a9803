import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../libs/components/Button/Button';
import { Note } from '../../../../libs/components/Note/Note';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import type { AgendaItem } from '../../../../libs/core/agenda/agenda';
import { useServices } from '../../../../libs/providers/services';
import { useAppDispatch } from '../../../../libs/redux/hooks';
import { shareImage } from '../../../../libs/redux/thunks/shareImage';
import { ShareCard } from './ShareCard';
import { styles } from './style';

interface ShareSheetProps {
  item: AgendaItem;
  visible: boolean;
  onClose(): void;
}

/** Shows the very card that will be shared. */
export function ShareSheet({ item, ...sheet }: ShareSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { views } = useServices();
  const card = useRef<View>(null);
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function share() {
    setStatus('busy');
    try {
      await dispatch(shareImage(await views.capture(card)));
      setStatus('idle');
      sheet.onClose();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet {...sheet} title={t('detail.share')}>
      <View style={styles.frame}>
        <View ref={card} collapsable={false}>
          <ShareCard item={item} />
        </View>
      </View>
      {status === 'failed' && <Note error>{t('detail.shareFailed')}</Note>}
      <Button
        icon="share-outline"
        label={t('detail.shareAction')}
        busy={status === 'busy'}
        onPress={share}
        testID="share-confirm"
      />
    </Sheet>
  );
}
