import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEventLook } from '../../../libs/components/EventTile/useEventLook';
import { IconButton } from '../../../libs/components/IconButton/IconButton';
import type { AgendaItem } from '../../../libs/core/agenda/agenda';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { changeEvent } from '../../../libs/redux/thunks/events';
import { underWhiteText } from '../../../libs/styles/color';
import { ShareSheet } from './Share/ShareSheet';
import { styles } from './style';

interface ToolbarProps {
  item: AgendaItem;
  /** Whether content has scrolled under it, and needs hiding. */
  solid: boolean;
}

export function Toolbar({ item, solid }: ToolbarProps) {
  const { id, pinned } = item.event;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { color } = useEventLook(item.event);
  const [sharing, setSharing] = useState(false);
  return (
    <View
      style={[
        styles.toolbar,
        { paddingTop: insets.top },
        solid && { backgroundColor: underWhiteText(color) },
      ]}
    >
      <View style={styles.tools}>
        <IconButton
          kind="onPhoto"
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          style={styles.back}
          testID="back"
        />
        <IconButton
          kind="onPhoto"
          icon={pinned ? 'bookmark' : 'bookmark-outline'}
          label={t(pinned ? 'detail.unpin' : 'detail.pin')}
          onPress={() => dispatch(changeEvent(id, () => ({ pinned: !pinned })))}
          testID="event-pin"
        />
        <IconButton
          kind="onPhoto"
          icon="share-outline"
          label={t('detail.share')}
          onPress={() => setSharing(true)}
          testID="event-share"
        />
        <IconButton
          kind="onPhoto"
          icon="pencil"
          label={t('common.edit')}
          onPress={() => navigation.navigate('Editor', { id })}
          testID="event-edit"
        />
      </View>
      <ShareSheet
        item={item}
        visible={sharing}
        onClose={() => setSharing(false)}
      />
    </View>
  );
}
