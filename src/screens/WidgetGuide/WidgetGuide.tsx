import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Group } from '../../../libs/components/Group/Group';
import { Label } from '../../../libs/components/Label/Label';
import { Note } from '../../../libs/components/Note/Note';
import { Page } from '../../../libs/components/Page/Page';
import { Row } from '../../../libs/components/Row/Row';
import { useLocale } from '../../../libs/providers/locale';
import { useServices } from '../../../libs/providers/services';
import { OwnWidgets } from './OwnWidgets';
import { useStyles } from './style';

function Steps({ title, steps }: { title: string; steps: string[] }) {
  const styles = useStyles();
  const locale = useLocale();
  return (
    <Group title={title}>
      {steps.map((step, index) => (
        <Row
          key={step}
          title={step}
          leading={
            <View style={styles.number}>
              <Label variant="section" tone="onAccent" allowFontScaling={false}>
                {locale.number(index + 1)}
              </Label>
            </View>
          }
        />
      ))}
    </Group>
  );
}

export function WidgetGuide() {
  const { t } = useTranslation();
  const { platform } = useServices().system;
  return (
    <Page title={t('settings.widgetGuide')} testID="widget-guide">
      <View>
        <OwnWidgets />
        <Note>{t('widgets.guide.note')}</Note>
      </View>
      <Steps
        title={t('widgets.guide.add')}
        steps={[
          t(`widgets.guide.${platform}.hold`),
          t(`widgets.guide.${platform}.pick`),
          t(`widgets.guide.${platform}.style`),
        ]}
      />
      {platform === 'ios' && (
        <Steps
          title={t('widgets.guide.lock.title')}
          steps={[t('widgets.guide.lock.hold'), t('widgets.guide.lock.pick')]}
        />
      )}
    </Page>
  );
}
