import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../libs/components/Button/Button';
import { Label } from '../../../../libs/components/Label/Label';
import type { ImportMode } from '../../../../libs/core/backup/merge';
import { useAppSelector } from '../../../../libs/redux/hooks';
import type { OpenedBackup } from '../../../../libs/redux/thunks/backupOpen';
import { useStyles } from './style';
import { Tally } from './Tally';

/** Replace leads on an empty phone, where it loses nothing and brings the settings. */
const OFFERS = {
  emptyPhone: [
    { mode: 'replace', kind: 'filled' },
    { mode: 'merge', kind: 'tinted' },
  ],
  usedPhone: [
    { mode: 'merge', kind: 'filled' },
    { mode: 'replace', kind: 'tintedDanger' },
  ],
} as const;

interface ImportChoiceProps {
  backup: OpenedBackup;
  onChoose(mode: ImportMode): void;
}

/** What a file holds, and the two ways to import it. */
export function ImportChoice({
  backup: { data, photoPaths },
  onChoose,
}: ImportChoiceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const used = useAppSelector(state => state.events.length > 0);
  const reminders = data.events.reduce(
    (sum, event) => sum + event.reminders.length,
    0,
  );

  return (
    <>
      <Tally
        testID="import-contents"
        lines={[
          { label: t('stats.events'), count: data.events.length },
          { label: t('event.reminders'), count: reminders },
          { label: t('backup.photos'), count: photoPaths.size },
          { label: t('settings.categories'), count: data.categories.length },
        ]}
      />
      {OFFERS[used ? 'usedPhone' : 'emptyPhone'].map(({ mode, kind }) => (
        <View key={mode} style={styles.offer}>
          <Button
            kind={kind}
            label={t(`backup.${mode}`)}
            onPress={() => onChoose(mode)}
            testID={`import-${mode}`}
          />
          <Label variant="caption" tone="secondary" centred>
            {t(`backup.${mode}Text`)}
          </Label>
        </View>
      ))}
    </>
  );
}
