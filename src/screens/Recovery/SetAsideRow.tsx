import { useTranslation } from 'react-i18next';
import { Row } from '../../../libs/components/Row/Row';
import { useAppSelector } from '../../../libs/redux/hooks';
import { exportSetAside } from '../../../libs/redux/thunks/recovery';
import { TILES } from '../../../libs/styles/theme';
import { useAttempt } from './useAttempt';

/** Keeps set-aside records within reach after their banner is closed. */
export function SetAsideRow() {
  const { t } = useTranslation();
  const { busy, run } = useAttempt();
  const any = useAppSelector(state => state.setAside.length > 0);
  return (
    any && (
      <Row
        icon="warning"
        color={TILES.orange}
        title={t('recovery.exportSetAside')}
        disabled={busy}
        onPress={() => run(exportSetAside())}
        testID="set-aside-export"
      />
    )
  );
}
