import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton/IconButton';
import { Label } from '../Label/Label';
import { useStyles } from './style';

export interface PageHeaderProps {
  title: string;
  /** A tab's large title. Otherwise the title is centred, after a back button. */
  tab?: boolean;
  /** Under a tab's title. */
  subtitle?: ReactNode;
  /** In place of the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

function GoBack() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      testID="back"
    />
  );
}

export function PageHeader(props: PageHeaderProps) {
  const { title, tab, subtitle, leading = <GoBack />, trailing } = props;
  const styles = useStyles();
  return tab ? (
    <View style={styles.tabHeader}>
      <View style={styles.tabTitle}>
        <Label role="heading" variant="largeTitle">
          {title}
        </Label>
        {subtitle}
      </View>
      {trailing && <View style={styles.tabTrailing}>{trailing}</View>}
    </View>
  ) : (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <Label role="heading" variant="headline" centred style={styles.title}>
        {title}
      </Label>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}
