import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../libs/components/Button/Button';
import { EmptyState } from '../../../libs/components/EmptyState/EmptyState';
import { useAppSelector } from '../../../libs/redux/hooks';
import { useOnlineAction } from '../Assistant/Controls/useOnlineAction';

export function NoEvents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const aiConsent = useAppSelector(state => state.settings.aiConsent);
  const withAi = useOnlineAction(t('home.addWithAi'));
  return (
    <EmptyState
      icon="hourglass"
      title={t('home.emptyTitle')}
      text={t('home.emptyText')}
    >
      <Button
        icon="add"
        label={t('common.add')}
        onPress={() => navigation.navigate('Editor')}
      />
      {aiConsent && (
        <Button
          kind="tinted"
          icon="sparkles"
          {...withAi}
          onPress={() => navigation.navigate('Tabs', { screen: 'Assistant' })}
        />
      )}
      <Button
        kind="plain"
        label={t('settings.occasions')}
        onPress={() => navigation.navigate('Occasions')}
      />
    </EmptyState>
  );
}
