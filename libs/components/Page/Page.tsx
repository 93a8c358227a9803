import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../styles/metrics';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { useStyles } from './style';

interface PageProps extends PropsWithChildren, Partial<PageHeaderProps> {
  /** False when the content brings its own scrolling, and its own margins. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  testID?: string;
}

/** A screen's frame: clear of the system's bars and of the keyboard. */
export function Page(props: PageProps) {
  const { title, tab, scroll = true, footer, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Under a tab page, the tab bar takes the inset.
  const bottom = tab ? 0 : insets.bottom;
  const sides = Math.max(insets.left, insets.right);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={props.testID}
      style={[
        styles.page,
        { paddingTop: insets.top, paddingHorizontal: sides },
      ]}
    >
      {!!title && <PageHeader {...props} title={title} />}
      {scroll ? (
        <ScrollView
          ref={props.scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? SPACE.l : bottom + SPACE.xxl },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingBottom: tab ? SPACE.xl : bottom + SPACE.m },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
