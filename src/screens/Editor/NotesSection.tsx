import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../libs/common/limits';
import { Group } from '../../../libs/components/Group/Group';
import { Input } from '../../../libs/components/Input/Input';
import { styles } from './style';
import { useField } from './useField';

export function NotesSection() {
  const { t } = useTranslation();
  const [notes, setNotes, error] = useField('notes');
  return (
    <Group
      title={t('event.notes')}
      error={error && t('common.tooLong', { limit: LIMITS.notes })}
    >
      <Input
        multiline
        label={t('event.notes')}
        value={notes}
        onChangeText={setNotes}
        style={styles.notes}
        testID="editor-notes"
      />
    </Group>
  );
}
