import { useTranslation } from 'react-i18next';
import { Group } from '../../../../libs/components/Group/Group';
import { Row } from '../../../../libs/components/Row/Row';
import { TILES } from '../../../../libs/styles/theme';
import { CalendarImportRow } from '../../CalendarImport/CalendarImportRow';
import { SetAsideRow } from '../../Recovery/SetAsideRow';
import { ExportRow } from './ExportRow';
import { StepDialog } from './StepDialog';
import { useDataActions } from './useDataActions';

export function DataSection() {
  const { t } = useTranslation();
  const actions = useDataActions();
  return (
    <>
      <Group title={t('backup.title')} footer={t('backup.note')}>
        <ExportRow onPress={actions.exportAll} />
        <Row
          icon="download-outline"
          color={TILES.green}
          title={t('backup.import')}
          onPress={actions.pickFile}
          testID="backup-import"
        />
        <CalendarImportRow />
        <SetAsideRow />
      </Group>
      <Group>
        <Row
          icon="trash"
          color={TILES.red}
          tone="danger"
          title={t('backup.erase.action')}
          trailing={null}
          onPress={actions.askToErase}
          testID="delete-all"
        />
      </Group>
      <StepDialog {...actions} />
    </>
  );
}
