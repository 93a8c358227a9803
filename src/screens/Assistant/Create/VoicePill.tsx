import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recording } from '../../../../libs/common/models/aiRequest';
import { Button } from '../../../../libs/components/Button/Button';
import { useDialog } from '../../../../libs/components/Dialog/useDialog';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import { useAppDispatch } from '../../../../libs/redux/hooks';
import { recordVoice, type Take } from '../../../../libs/redux/thunks/aiMedia';
import { AiPill } from '../Controls/AiPill';
import { RecordingClock } from './RecordingClock';
import { useDeniedDialog } from './useDeniedDialog';

interface VoicePillProps {
  /** The recording's file is deleted when this resolves. */
  onRecorded(recording: Recording): Promise<unknown>;
}

export function VoicePill({ onRecorded }: VoicePillProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const showDenied = useDeniedDialog();
  const [busy, setBusy] = useState(false);
  const [take, setTake] = useState<Take | null>(null);

  async function record() {
    setBusy(true);
    const outcome = await dispatch(
      recordVoice(setTake, recording => {
        setTake(null);
        return onRecorded(recording);
      }),
    );
    setTake(null);
    setBusy(false);
    if (outcome === 'denied') {
      await showDenied(t('ai.create.microphoneDenied'));
    } else if (outcome === 'failed') {
      await dialog.inform({ title: t('ai.create.recordingFailed') });
    }
  }

  return (
    <>
      <AiPill
        icon="mic"
        label={t('ai.create.voice')}
        busy={busy}
        onPress={record}
        testID="ai-voice"
      />
      <Sheet
        title={t('ai.create.recording')}
        visible={take !== null}
        onClose={() => take?.end(false)}
      >
        {take && <RecordingClock startedAt={take.startedAt} />}
        <Button
          icon="stop"
          label={t('ai.create.stop')}
          onPress={() => take?.end(true)}
        />
        <Button
          kind="plain"
          label={t('common.cancel')}
          onPress={() => take?.end(false)}
        />
      </Sheet>
    </>
  );
}
