import { type PropsWithChildren, useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Label } from '../Label/Label';
import { useStyles } from './style';

export interface DialogCardProps extends PropsWithChildren {
  title: string;
  message?: string;
}

export function DialogCard({ title, message, children }: DialogCardProps) {
  const styles = useStyles();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View style={styles.scrim}>
      <View
        role="alertdialog"
        aria-label={title}
        aria-modal
        style={styles.card}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            <Label role="heading" variant="title" centred>
              {title}
            </Label>
            {!!message && (
              <Label variant="callout" tone="secondary" centred>
                {message}
              </Label>
            )}
          </View>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}
