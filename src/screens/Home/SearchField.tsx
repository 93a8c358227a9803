import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../libs/components/Field/Field';
import { IconButton } from '../../../libs/components/IconButton/IconButton';
import { searchText } from '../../../libs/core/search/exact';
import { useAppSelector } from '../../../libs/redux/hooks';
import { styles } from './style';

const EVENTS_PER_TURN = 250;

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const events = useAppSelector(state => (focused ? state.events : null));

  // Texts are folded in short turns from the moment of focus, so that the
  // first keystroke does not pay for it.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const prepareFrom = (index: number) => {
      if (events && index < events.length) {
        events.slice(index, index + EVENTS_PER_TURN).forEach(searchText);
        timer = setTimeout(() => prepareFrom(index + EVENTS_PER_TURN), 0);
      }
    };
    prepareFrom(0);
    return () => clearTimeout(timer);
  }, [events]);

  return (
    <Field
      icon="search"
      label={t('common.search')}
      value={query}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      style={styles.grow}
      testID="search"
      trailing={
        query !== '' && (
          <IconButton
            kind="quiet"
            icon="close-circle"
            label={t('home.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
