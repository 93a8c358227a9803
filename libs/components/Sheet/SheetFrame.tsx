import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../providers/services';
import { SPACE } from '../../styles/metrics';
import { IconButton } from '../IconButton/IconButton';
import { InputKindContext } from '../Input/Input';
import { Label } from '../Label/Label';
import type { SheetProps } from './props';
import { useStyles } from './style';

const SLIDE = { duration: 240 };
const TALL = ['88%'];

interface SheetFrameProps extends SheetProps {
  onGone(): void;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

export function SheetFrame(props: SheetFrameProps) {
  const { visible, title, tall, onClose, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { SheetTextInput } = useServices().views;
  const sheet = useRef<BottomSheet>(null);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: index.value + 1 }));
  const onGone = useEffectEvent(props.onGone);

  useEffect(() => {
    if (!visible) {
      sheet.current?.close();
      const timer = setTimeout(() => onGone(), SLIDE.duration);
      return () => clearTimeout(timer);
    }
  }, [visible]);

  const content = (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      testID={props.testID}
      style={[
        styles.content,
        tall && styles.tall,
        { paddingBottom: insets.bottom + SPACE.l },
      ]}
    >
      <View style={styles.header}>
        <Label role="heading" variant="title" style={styles.title}>
          {title}
        </Label>
        <IconButton
          kind="quiet"
          icon="close"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      <InputKindContext value={SheetTextInput}>{children}</InputKindContext>
    </View>
  );

  return (
    <>
      <Animated.View aria-hidden style={[styles.scrim, fade]}>
        <Pressable
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        animatedIndex={index}
        animationConfigs={SLIDE}
        enablePanDownToClose={!props.dirty}
        enableDynamicSizing={!tall}
        enableContentPanningGesture={false}
        snapPoints={tall ? TALL : undefined}
        topInset={insets.top + SPACE.s}
        keyboardBlurBehavior="restore"
        onClose={() => visible && onClose()}
        // The library's own parts are labelled in English only.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={Handle}
        style={styles.sheet}
      >
        {tall ? (
          content
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </>
  );
}
