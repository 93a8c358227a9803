import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  apiKeySchema,
  type KeyedProvider,
} from '../../../libs/common/models/assistant';
import { useDialog } from '../../../libs/components/Dialog/useDialog';
import { Field } from '../../../libs/components/Field/Field';
import { Group } from '../../../libs/components/Group/Group';
import { Pill } from '../../../libs/components/Pill/Pill';
import { useToast } from '../../../libs/components/Toast/Toast';
import { Wrap } from '../../../libs/components/Wrap/Wrap';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { setOwnKey } from '../../../libs/redux/thunks/aiStatus';
import { VENDORS } from './providers';

interface KeyFormProps {
  provider: KeyedProvider;
  onSaved?(): void;
}

/** A saved key is never shown again: it can only be replaced or removed. */
export function KeyForm({ provider, onSaved }: KeyFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const held = useAppSelector(state => state.aiStatus.ready[provider]);
  const [text, setText] = useState('');
  const [error, setError] = useState<'keyInvalid' | 'keyFailed'>();
  const { name, site } = VENDORS[provider];

  async function store(key: string | null) {
    const stored = await dispatch(setOwnKey(provider, key));
    setError(stored ? undefined : 'keyFailed');
    return stored;
  }

  async function save() {
    const key = apiKeySchema.safeParse(text.trim());
    if (!key.success) {
      setError('keyInvalid');
    } else if (await store(key.data)) {
      setText('');
      toast(t('ai.provider.keySaved'));
      onSaved?.();
    }
  }

  async function remove() {
    const question = {
      title: t('ai.provider.removeKey'),
      confirmLabel: t('common.remove'),
    };
    if (
      await dialog.confirm({ ...question, message: name, destructive: true })
    ) {
      await store(null);
    }
  }

  return (
    <Group
      padded
      title={t('ai.provider.key')}
      footer={t('ai.provider.keyHint', { site, provider: name })}
    >
      <Field
        icon="key"
        label={t('ai.provider.key')}
        placeholder={t(held ? 'ai.provider.keySaved' : 'ai.provider.key')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        error={error && t(`ai.provider.${error}`)}
        testID="ai-key"
      />
      <Wrap>
        <Pill
          icon="checkmark"
          label={t('common.save')}
          disabled={!text}
          onPress={save}
          testID="ai-key-save"
        />
        {held && (
          <Pill
            danger
            icon="trash"
            label={t('ai.provider.removeKey')}
            onPress={remove}
          />
        )}
      </Wrap>
    </Group>
  );
}
