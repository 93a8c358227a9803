import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { Button, type ButtonProps } from '../Button/Button';
import { useLayers } from '../Overlay/OverlayHost';
import { DialogCard } from './DialogCard';

interface Message {
  title: string;
  message?: string;
}

interface Action<Key> extends Pick<ButtonProps, 'label' | 'kind' | 'testID'> {
  key: Key;
}

interface Choice<Key> extends Message {
  actions: Action<Key>[];
  /** Null leaves the cancel button out. */
  cancelLabel?: string | null;
}

interface Question extends Message {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Dialogs to await. One outlives the screen that opened it. */
export function useDialog() {
  const { t } = useTranslation();
  const layers = useLayers();

  return useMemo(() => {
    /** Resolves to the chosen action's key, or to null when dismissed. */
    const choose = <Key extends string>({
      actions,
      cancelLabel = t('common.cancel'),
      ...message
    }: Choice<Key>) =>
      new Promise<Key | null>(resolve => {
        const id = uuid();
        const answer = (key: Key | null) => () => {
          layers.remove(id);
          resolve(key);
        };
        const children = (
          <DialogCard {...message}>
            {actions.map(({ key, ...action }) => (
              <Button key={key} {...action} onPress={answer(key)} />
            ))}
            {cancelLabel !== null && (
              <Button
                kind="plain"
                label={cancelLabel}
                onPress={answer(null)}
                testID="dialog-cancel"
              />
            )}
          </DialogCard>
        );
        layers.put(id, { children, active: true, onDismiss: answer(null) });
      });

    const confirm = async ({ confirmLabel, destructive, ...rest }: Question) =>
      (await choose({
        ...rest,
        actions: [
          {
            key: 'yes',
            label: confirmLabel,
            kind: destructive ? 'destructive' : 'filled',
            testID: 'dialog-confirm',
          },
        ],
      })) === 'yes';

    const inform = async (message: Message) => {
      await choose({
        ...message,
        cancelLabel: null,
        actions: [
          { key: 'ok', label: t('common.ok'), testID: 'dialog-confirm' },
        ],
      });
    };

    const confirmDiscard = () =>
      confirm({
        title: t('editor.discardTitle'),
        confirmLabel: t('editor.discard'),
        cancelLabel: t('editor.keepEditing'),
        destructive: true,
      });

    return { choose, confirm, confirmDiscard, inform };
  }, [t, layers]);
}
