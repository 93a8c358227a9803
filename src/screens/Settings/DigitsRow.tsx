import { ChoiceRow } from '../../../libs/components/ChoiceRow/ChoiceRow';
import { latinDigits } from '../../../libs/core/text/digits';
import { LANGUAGES } from '../../../libs/localization/languages';
import { useLocale } from '../../../libs/providers/locale';
import { useSetting } from '../../../libs/redux/hooks';
import { TILES } from '../../../libs/styles/theme';

/** Shown only in a language with digits of its own. */
export function DigitsRow() {
  const { t, code, nativeDigits } = useLocale();
  const [, setDigits] = useSetting('digits');
  const sample = LANGUAGES[code].digits?.set.slice(1, 6);
  return sample ? (
    <ChoiceRow<'native' | 'latin'>
      icon="keypad"
      color={TILES.indigo}
      title={t('settings.digits')}
      options={[
        { key: 'native', title: sample, testID: 'digits-native' },
        { key: 'latin', title: latinDigits(sample), testID: 'digits-latin' },
      ]}
      selected={nativeDigits ? 'native' : 'latin'}
      onChange={setDigits}
      testID="settings-digits"
    />
  ) : null;
}
