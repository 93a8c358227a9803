import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../common/services/system';

export const haptics: Haptics = {
  tap: () => trigger('impactLight'),
};
