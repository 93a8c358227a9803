import type { Haptics } from '../../libs/common/services/system';

export function createHapticsStandIn() {
  let taps = 0;
  const haptics: Haptics = {
    tap() {
      taps += 1;
    },
  };
  return { ...haptics, taps: () => taps };
}
