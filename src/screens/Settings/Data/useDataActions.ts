import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OnProgress } from '../../../../libs/common/services/files';
import { useDialog } from '../../../../libs/components/Dialog/useDialog';
import type {
  ImportMode,
  ImportSummary,
} from '../../../../libs/core/backup/merge';
import type { BackupProblem } from '../../../../libs/core/backup/problem';
import { useAppDispatch } from '../../../../libs/redux/hooks';
import { exportBackup } from '../../../../libs/redux/thunks/backupExport';
import { importBackup } from '../../../../libs/redux/thunks/backupImport';
import {
  closeBackup,
  openBackup,
  type OpenedBackup,
} from '../../../../libs/redux/thunks/backupOpen';
import { eraseAllData } from '../../../../libs/redux/thunks/erase';

type Job = 'export' | 'open' | 'import' | 'erase';

/** Each step is a dialog, so nothing else can be done in the app meanwhile. */
export type Step =
  | { name: 'working'; job: Job; percent: number }
  | { name: 'choosing'; backup: OpenedBackup }
  | { name: 'imported'; summary: ImportSummary }
  | { name: 'exportFailed' | 'importFailed'; problem: BackupProblem };

export function useDataActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const [step, setStep] = useState<Step | null>(null);

  /** Progress comes once for every photo, and is drawn once for every percent. */
  function start(job: Job): OnProgress {
    let shown = 0;
    setStep({ name: 'working', job, percent: shown });
    return fraction => {
      const percent = Math.floor(fraction * 100);
      if (percent > shown) {
        shown = percent;
        setStep({ name: 'working', job, percent });
      }
    };
  }

  /** Resolves to false when a failure is now on screen. */
  async function exportAll() {
    const result = await dispatch(exportBackup(start('export')));
    const failed = result.status === 'failed';
    setStep(failed ? { name: 'exportFailed', problem: result.problem } : null);
    return !failed;
  }

  async function pickFile() {
    const result = await dispatch(openBackup(start('open')));
    if (result.status === 'opened') {
      setStep({ name: 'choosing', backup: result.backup });
    } else if (result.status === 'failed') {
      setStep({ name: 'importFailed', problem: result.problem });
    } else {
      setStep(null);
    }
  }

  async function importAs(backup: OpenedBackup, mode: ImportMode) {
    const result = await dispatch(importBackup(backup, mode, start('import')));
    setStep(
      result.status === 'imported'
        ? { name: 'imported', summary: result.summary }
        : { name: 'importFailed', problem: result.problem },
    );
  }

  function cancelImport() {
    setStep(null);
    dispatch(closeBackup());
  }

  async function askToErase() {
    const answer = await dialog.choose({
      title: t('backup.erase.title'),
      message: t('backup.erase.text'),
      actions: [
        {
          key: 'export',
          label: t('backup.erase.exportFirst'),
          kind: 'tinted',
          testID: 'export-first',
        },
        {
          key: 'erase',
          label: t('backup.erase.action'),
          kind: 'destructive',
          testID: 'dialog-confirm',
        },
      ],
    });
    if (answer === 'export' && (await exportAll())) {
      await askToErase();
    } else if (answer === 'erase') {
      start('erase');
      const result = await dispatch(eraseAllData());
      setStep(null);
      if (result !== 'erased') {
        await dialog.inform({
          title: t('backup.erase.action'),
          message: t(`backup.erase.${result}`),
        });
      }
    }
  }

  const dismiss = () => setStep(null);

  return {
    step,
    exportAll,
    pickFile,
    importAs,
    cancelImport,
    askToErase,
    dismiss,
  };
}

export type DataActions = ReturnType<typeof useDataActions>;
