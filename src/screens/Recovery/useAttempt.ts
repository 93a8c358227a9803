import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../libs/components/Toast/Toast';
import { useAppDispatch } from '../../../libs/redux/hooks';
import type { AppThunk } from '../../../libs/redux/types';

/** Runs a remedy, and says so when it fails, since nothing else would change. */
export function useAttempt() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function run(remedy: AppThunk<Promise<boolean>>) {
    setBusy(true);
    if (!(await dispatch(remedy))) {
      toast(t('recovery.failed'), 'alert-circle');
    }
    setBusy(false);
  }

  return { busy, run };
}
