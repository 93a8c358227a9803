import { useAt } from '../../../../libs/providers/clock';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { selectAiBlock } from '../../../../libs/redux/selectors/ai';

/** Why no request may be sent now, or null when one may. */
export function useAiBlock() {
  const at = useAt();
  return useAppSelector(state => selectAiBlock(state, at));
}
