import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiFailure } from '../../../../libs/common/models/aiReply';
import type { AiRequest } from '../../../../libs/common/models/aiRequest';
import { Banner } from '../../../../libs/components/Banner/Banner';
import { Button } from '../../../../libs/components/Button/Button';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import { SwitchRow } from '../../../../libs/components/SwitchRow/SwitchRow';
import { wantsOwnKey } from '../../../../libs/core/ai/gate';
import { useAppDispatch } from '../../../../libs/redux/hooks';
import type { Sender } from '../../../../libs/redux/thunks/ai';
import type { AppThunk } from '../../../../libs/redux/types';
import { TILES } from '../../../../libs/styles/theme';
import { ProviderSettings } from '../../AiProvider/ProviderSettings';
import { failureText } from '../Controls/failureText';
import { useAiBlock } from '../Controls/useAiBlock';
import { useOnlineAction } from '../Controls/useOnlineAction';
import { Payload } from './Payload';

export interface Errand<Request, Value> {
  build(withNotes: boolean): AppThunk<Request>;
  send: Sender<Request, Value>;
}

interface ReviewProps<Request, Value> {
  errand: Errand<Request, Value>;
  controller: AbortController;
  onEnd(value: Value | null): void;
}

const MENDED_IN_SETTINGS: (AiFailure | null)[] = [
  'badKey',
  'billing',
  'retiredModel',
  'region',
];

/** Shows a request, and sends that very object. After a failure it can be sent again. */
export function Review<Request extends AiRequest, Value>({
  errand,
  controller,
  onEnd,
}: ReviewProps<Request, Value>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sendAction = useOnlineAction(t('ai.review.send'));
  const [withNotes, setWithNotes] = useState(false);
  const [sending, setSending] = useState(false);
  const [failure, setFailure] = useState<AiFailure | null>(null);
  const [settingUp, setSettingUp] = useState(false);
  // Two taps can land before `sending` has disabled the button.
  const underWay = useRef(false);
  const request = useMemo(
    () => dispatch(errand.build(withNotes)),
    [dispatch, errand, withNotes],
  );
  const block = useAiBlock();
  // The day's last request reaches the limit while it is under way.
  const needsKey = wantsOwnKey(block) && !sending;
  const problem = failure !== block && failureText(t, failure);

  async function send() {
    if (underWay.current) {
      return;
    }
    underWay.current = true;
    setSending(true);
    setFailure(null);
    const result = await dispatch(errand.send(request, controller));
    if (result.ok) {
      onEnd(result.value);
    } else {
      underWay.current = false;
      setSending(false);
      setFailure(result.failure);
    }
  }

  function setUp() {
    setFailure(null);
    setSettingUp(true);
  }

  return (
    <>
      <Payload request={request}>
        {('event' in request || 'events' in request) && (
          <SwitchRow
            icon="document-text"
            color={TILES.slate}
            title={t('ai.review.notes')}
            checked={withNotes}
            disabled={sending}
            onChange={setWithNotes}
          />
        )}
      </Payload>
      {!!problem && (
        <Banner
          tone="danger"
          icon="alert-circle"
          text={problem}
          actions={
            MENDED_IN_SETTINGS.includes(failure)
              ? [{ label: t('ai.providerAndKey'), onPress: setUp }]
              : undefined
          }
        />
      )}
      {needsKey ? (
        <>
          <Banner icon="key" text={t(`ai.failures.${block}`)} />
          <Button label={t('ai.addOwnKey')} onPress={setUp} />
        </>
      ) : (
        <Button
          {...sendAction}
          busy={sending}
          onPress={send}
          testID="ai-send"
        />
      )}
      <Button
        kind="plain"
        label={t('common.cancel')}
        onPress={() => onEnd(null)}
      />
      <Sheet
        title={t('ai.providerAndKey')}
        visible={settingUp}
        onClose={() => setSettingUp(false)}
      >
        <ProviderSettings onKeySaved={() => setSettingUp(false)} />
      </Sheet>
    </>
  );
}
