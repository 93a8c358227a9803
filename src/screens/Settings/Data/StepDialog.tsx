import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../../libs/components/Button/Button';
import { Dialog } from '../../../../libs/components/Dialog/Dialog';
import { Label } from '../../../../libs/components/Label/Label';
import { Meter } from '../../../../libs/components/Meter/Meter';
import { useTheme } from '../../../../libs/providers/theme';
import { ImportChoice } from './ImportChoice';
import { ImportReport } from './ImportReport';
import { problemText } from './problemText';
import { useStyles } from './style';
import type { DataActions } from './useDataActions';

const stayOpen = () => {};

export function StepDialog({
  step,
  importAs,
  cancelImport,
  dismiss,
}: DataActions) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const ok = (
    <Button label={t('common.ok')} onPress={dismiss} testID="dialog-confirm" />
  );

  if (!step) {
    return null;
  }
  switch (step.name) {
    case 'working': {
      const title = t(`backup.working.${step.job}`);
      return (
        <Dialog key={step.name} title={title} onDismiss={stayOpen}>
          <View style={styles.progress}>
            {step.percent > 0 ? (
              <Meter label={title} fraction={step.percent / 100} />
            ) : (
              <ActivityIndicator aria-label={title} color={theme.accent} />
            )}
          </View>
        </Dialog>
      );
    }
    case 'choosing':
      return (
        <Dialog
          key={step.name}
          title={t('backup.import')}
          message={step.backup.fileName}
          onDismiss={cancelImport}
        >
          <ImportChoice
            backup={step.backup}
            onChoose={mode => importAs(step.backup, mode)}
          />
          <Button
            kind="plain"
            label={t('common.cancel')}
            onPress={cancelImport}
            testID="dialog-cancel"
          />
        </Dialog>
      );
    case 'imported':
      return (
        <Dialog
          key={step.name}
          title={t('backup.imported')}
          onDismiss={dismiss}
        >
          <ImportReport summary={step.summary} />
          {ok}
        </Dialog>
      );
    default:
      return (
        <Dialog
          key={step.name}
          title={t(`backup.${step.name}`)}
          message={problemText(step.problem, t)}
          onDismiss={dismiss}
        >
          {'where' in step.problem && (
            <View style={styles.panel}>
              <Label selectable variant="caption" centred>
                {step.problem.where}
              </Label>
            </View>
          )}
          {ok}
        </Dialog>
      );
  }
}
