import { LANGUAGE_CODES } from '../../../libs/common/models/settings';
import type { StackProps } from '../../../libs/common/routes';
import { Group } from '../../../libs/components/Group/Group';
import { OptionRow } from '../../../libs/components/OptionRow/OptionRow';
import { Page } from '../../../libs/components/Page/Page';
import { LANGUAGES } from '../../../libs/localization/languages';
import { useLocale } from '../../../libs/providers/locale';
import { useSetting } from '../../../libs/redux/hooks';

export function Language({ navigation }: StackProps<'Language'>) {
  const locale = useLocale();
  const [, setLanguage] = useSetting('language');
  return (
    <Page title={locale.t('settings.language')}>
      <Group>
        {LANGUAGE_CODES.map(code => (
          <OptionRow
            key={code}
            title={LANGUAGES[code].name}
            checked={code === locale.code}
            onPress={() => {
              setLanguage(code);
              navigation.goBack();
            }}
            testID={`language-${code}`}
          />
        ))}
      </Group>
    </Page>
  );
}
