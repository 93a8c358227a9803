import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AI_LIMITS } from '../../../../libs/common/models/assistant';
import { Field } from '../../../../libs/components/Field/Field';
import { IconButton } from '../../../../libs/components/IconButton/IconButton';
import { useOnlineAction } from './useOnlineAction';

interface PromptFieldProps {
  label: string;
  actionLabel: string;
  initialText?: string;
  /** Resolves to whether the field should be emptied. */
  onSubmit(text: string): Promise<boolean>;
  testID: string;
}

export function PromptField(props: PromptFieldProps) {
  const { t } = useTranslation();
  const action = useOnlineAction(props.actionLabel);
  const [text, setText] = useState(props.initialText ?? '');
  const words = text.trim();
  const tooLong = words.length > AI_LIMITS.text;
  const disabled = action.disabled || !words || tooLong;

  async function submit() {
    if (!disabled && (await props.onSubmit(words))) {
      setText('');
    }
  }

  return (
    <Field
      label={props.label}
      value={text}
      onChangeText={setText}
      onSubmitEditing={submit}
      enterKeyHint="send"
      error={
        tooLong ? t('common.tooLong', { limit: AI_LIMITS.text }) : undefined
      }
      testID={props.testID}
      trailing={
        <IconButton
          icon="send"
          label={action.label}
          disabled={disabled}
          onPress={submit}
          testID={`${props.testID}-submit`}
        />
      }
    />
  );
}
