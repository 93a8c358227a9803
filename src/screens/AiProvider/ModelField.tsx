import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  type KeyedProvider,
  modelIdSchema,
  type ModelJob,
} from '../../../libs/common/models/assistant';
import { Field } from '../../../libs/components/Field/Field';
import { Label } from '../../../libs/components/Label/Label';
import { DEFAULT_MODELS } from '../../../libs/core/ai/models';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { modelChosen } from '../../../libs/redux/slices/assistant';
import { styles } from './style';

const LABELS = {
  text: 'ai.provider.textModel',
  speech: 'ai.create.voice',
  image: 'editor.background',
} as const;

const isUsable = (id: string) =>
  id === '' || modelIdSchema.safeParse(id).success;

interface ModelFieldProps {
  provider: KeyedProvider;
  job: ModelJob;
}

/** Saves as it is typed. While the text is no model's name, the default holds. */
export function ModelField({ provider, job }: ModelFieldProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saved = useAppSelector(
    state => state.assistant.models[provider]?.[job],
  );
  const [text, setText] = useState(saved ?? '');

  function change(next: string) {
    const id = modelIdSchema.safeParse(next.trim()).data ?? null;
    setText(next);
    dispatch(modelChosen({ provider, job, id }));
  }

  return (
    <View style={styles.model}>
      <Label variant="caption" tone="secondary">
        {t(LABELS[job])}
      </Label>
      <Field
        label={t(LABELS[job])}
        placeholder={DEFAULT_MODELS[provider][job]}
        value={text}
        onChangeText={change}
        autoCapitalize="none"
        autoCorrect={false}
        error={
          isUsable(text.trim()) ? undefined : t('ai.provider.modelInvalid')
        }
        testID={`ai-model-${job}`}
      />
    </View>
  );
}
