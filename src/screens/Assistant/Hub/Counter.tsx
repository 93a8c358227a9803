import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../../../libs/common/limits';
import { Label } from '../../../../libs/components/Label/Label';
import { freeRequestsLeft } from '../../../../libs/core/ai/gate';
import { useAt } from '../../../../libs/providers/clock';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { useAiBlock } from '../Controls/useAiBlock';
import { useStyles } from './style';

export function Counter() {
  const { t } = useTranslation();
  const styles = useStyles();
  const at = useAt();
  const block = useAiBlock();
  const free = useAppSelector(state => state.settings.aiProvider === 'builtin');
  const left = useAppSelector(state =>
    freeRequestsLeft(state.assistant.usage, at),
  );
  if (block === 'noService' || block === 'noKey') {
    return null;
  }
  const allowance = free
    ? t('ai.left', { left, total: LIMITS.freeAiRequests })
    : t('ai.ownKey');
  return (
    <View role="status" style={styles.counter} testID="ai-counter">
      <Label variant="caption" weight="semibold" centred>
        {block === 'offline' ? t('ai.offline') : allowance}
      </Label>
    </View>
  );
}
