import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import type { FocusScopeProps } from '../../common/services/views';

export function FocusScope({ inert, onDismiss, children }: FocusScopeProps) {
  const dismiss = inert ? undefined : onDismiss;

  useEffect(() => {
    if (!dismiss) {
      return;
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, [dismiss]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      // A view that is flattened and restored would move all of its children.
      collapsable={false}
      pointerEvents={inert ? 'none' : 'box-none'}
      aria-hidden={inert}
      onAccessibilityEscape={dismiss}
    >
      {children}
    </View>
  );
}
