import { useTranslation } from 'react-i18next';
import { Button } from '../../../libs/components/Button/Button';
import { useDialog } from '../../../libs/components/Dialog/useDialog';
import { EmptyState } from '../../../libs/components/EmptyState/EmptyState';
import { Page } from '../../../libs/components/Page/Page';
import { useAppSelector } from '../../../libs/redux/hooks';
import {
  exportRawData,
  retryLoad,
  startFresh,
} from '../../../libs/redux/thunks/recovery';
import { useAttempt } from './useAttempt';

/** Stands in for the whole app while its data will not load. */
export function Recovery() {
  const { t } = useTranslation();
  const dialog = useDialog();
  const problem = useAppSelector(state => state.storage.problem ?? 'slow');
  const retry = useAttempt();
  const openRest = useAttempt();
  const rawExport = useAttempt();
  const freshStart = useAttempt();
  const slow = problem === 'slow';

  async function askToStartFresh() {
    const confirmed = await dialog.confirm({
      title: t('recovery.startFreshTitle'),
      message: t('recovery.startFreshText'),
      confirmLabel: t('recovery.startFresh'),
      destructive: true,
    });
    if (confirmed) {
      await freshStart.run(startFresh());
    }
  }

  return (
    <Page testID="recovery">
      <EmptyState
        icon={slow ? 'hourglass' : 'help-buoy'}
        title={t(slow ? 'recovery.slowTitle' : 'recovery.title')}
        text={t(`recovery.cause.${problem}`)}
      >
        <Button
          label={t('common.retry')}
          busy={retry.busy}
          onPress={() => retry.run(retryLoad())}
        />
        {problem === 'damaged' && (
          <Button
            kind="tinted"
            icon="folder-open-outline"
            label={t('recovery.openRest')}
            busy={openRest.busy}
            onPress={() => openRest.run(retryLoad({ skipDamaged: true }))}
          />
        )}
        <Button
          kind="tinted"
          icon="share-outline"
          label={t('recovery.exportRaw')}
          busy={rawExport.busy}
          onPress={() => rawExport.run(exportRawData())}
        />
        <Button
          kind="plainDanger"
          label={t('recovery.startFresh')}
          busy={freshStart.busy}
          onPress={askToStartFresh}
        />
      </EmptyState>
    </Page>
  );
}
