import { View } from 'react-native';
import { Button } from '../../../libs/components/Button/Button';
import { Icon } from '../../../libs/components/Icon/Icon';
import { Row, type RowProps } from '../../../libs/components/Row/Row';
import { useTheme } from '../../../libs/providers/theme';
import { styles } from './style';

interface ConditionProps extends Pick<RowProps, 'icon' | 'color' | 'title'> {
  met: boolean;
  metText: string;
  problem: { text: string; mend: { label: string; onPress(): void } };
  testID: string;
}

export function Condition(props: ConditionProps) {
  const { met, metText, problem, testID, ...row } = props;
  const theme = useTheme();
  return (
    <View testID={testID}>
      <View accessible>
        <Row
          {...row}
          value={met ? metText : undefined}
          subtitle={met ? undefined : problem.text}
          trailing={
            <Icon
              name={met ? 'checkmark-circle' : 'alert-circle'}
              color={met ? theme.accent : theme.warning}
              size={22}
            />
          }
        />
      </View>
      {!met && (
        <Button {...problem.mend} kind="tinted" compact style={styles.mend} />
      )}
    </View>
  );
}
