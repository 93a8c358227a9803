import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../libs/components/Banner/Banner';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { setAsideDismissed } from '../../../libs/redux/slices/setAside';
import {
  exportSetAside,
  retryWrite,
} from '../../../libs/redux/thunks/recovery';
import { useStyles } from './style';
import { useAttempt } from './useAttempt';

/** Above every screen, reports a failed write, or else records that were set aside. */
export function StorageBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { run } = useAttempt();
  const writeFailed = useAppSelector(state => state.storage.writeFailed);
  const count = useAppSelector(
    state => state.setAside.filter(({ dismissed }) => !dismissed).length,
  );

  useEffect(() => {
    if (writeFailed) {
      AccessibilityInfo.announceForAccessibility(t('recovery.writeFailed'));
    }
  }, [writeFailed, t]);

  if (!writeFailed && count === 0) {
    return null;
  }
  const banner = writeFailed ? (
    <Banner
      tone="danger"
      icon="alert-circle"
      text={t('recovery.writeFailed')}
      actions={[{ label: t('common.retry'), onPress: () => run(retryWrite()) }]}
      testID="write-failed"
    />
  ) : (
    <Banner
      icon="warning"
      text={t('recovery.setAside', { count })}
      actions={[
        {
          label: t('recovery.export'),
          onPress: () => run(exportSetAside()),
        },
        {
          label: t('common.close'),
          onPress: () => dispatch(setAsideDismissed()),
        },
      ]}
      testID="set-aside"
    />
  );
  // The page below also leaves room for the status bar, so this lies over that room.
  const insets = {
    paddingTop: top,
    marginBottom: -top,
    paddingHorizontal: Math.max(left, right),
  };
  return (
    <View style={[styles.strip, insets]}>
      <View style={styles.column}>{banner}</View>
    </View>
  );
}
