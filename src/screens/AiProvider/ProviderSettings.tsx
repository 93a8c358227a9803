import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../libs/common/limits';
import { MODEL_JOBS } from '../../../libs/common/models/assistant';
import { AI_PROVIDERS } from '../../../libs/common/models/settings';
import { Banner } from '../../../libs/components/Banner/Banner';
import { Group } from '../../../libs/components/Group/Group';
import { OptionRow } from '../../../libs/components/OptionRow/OptionRow';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { settingsChanged } from '../../../libs/redux/slices/settings';
import { KeyForm } from './KeyForm';
import { ModelField } from './ModelField';
import { providerName } from './providers';

/** Fills a page, and also a sheet over a request that is waiting for a key. */
export function ProviderSettings({ onKeySaved }: { onKeySaved?(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.settings.aiProvider);
  const ready = useAppSelector(state => state.aiStatus.ready);

  const builtInState = ready.builtin
    ? t('ai.provider.free', { total: LIMITS.freeAiRequests })
    : t('ai.failures.noService');
  const keyState = (held: boolean) =>
    t(held ? 'ai.provider.keySaved' : 'ai.ownKey');

  return (
    <>
      <Group title={t('ai.provider.title')}>
        {AI_PROVIDERS.map(provider => (
          <OptionRow
            key={provider}
            title={providerName(t, provider)}
            subtitle={
              provider === 'builtin' ? builtInState : keyState(ready[provider])
            }
            checked={provider === chosen}
            onPress={() => dispatch(settingsChanged({ aiProvider: provider }))}
            testID={`ai-provider-${provider}`}
          />
        ))}
      </Group>
      {chosen === 'gemini' && (
        <Banner icon="information-circle" text={t('ai.consent.termsText')} />
      )}
      {chosen !== 'builtin' && (
        // Keyed, so that what was typed for one provider is not saved for the other.
        <Fragment key={chosen}>
          <KeyForm provider={chosen} onSaved={onKeySaved} />
          <Group
            padded
            title={t('ai.provider.models')}
            footer={t('ai.provider.modelsHint')}
          >
            {MODEL_JOBS.map(job => (
              <ModelField key={job} provider={chosen} job={job} />
            ))}
          </Group>
        </Fragment>
      )}
    </>
  );
}
