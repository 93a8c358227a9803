import type { ButtonProps } from '../../../../libs/components/Button/Button';
import { Pill } from '../../../../libs/components/Pill/Pill';
import { useOnlineAction } from './useOnlineAction';

type AiPillProps = Pick<
  ButtonProps,
  'icon' | 'label' | 'onPress' | 'busy' | 'testID'
>;

export function AiPill(props: AiPillProps) {
  return <Pill {...props} {...useOnlineAction(props.label)} />;
}
