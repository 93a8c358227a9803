import { useNavigation } from '@react-navigation/native';
import { Row } from '../../../libs/components/Row/Row';
import { LANGUAGES } from '../../../libs/localization/languages';
import { useLocale } from '../../../libs/providers/locale';
import { TILES } from '../../../libs/styles/theme';

export function LanguageRow() {
  const { t, code } = useLocale();
  const navigation = useNavigation();
  return (
    <Row
      icon="language"
      color={TILES.blue}
      title={t('settings.language')}
      value={LANGUAGES[code].name}
      onPress={() => navigation.navigate('Language')}
      testID="settings-language"
    />
  );
}
