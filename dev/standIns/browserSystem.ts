import type { Region } from '../../libs/common/services/system';
import { createSystemStandIn } from './system';

function browserRegion(): Region {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    zone: timeZone,
    uses24Hour: !hour12,
    languageTags: [...navigator.languages],
  };
}

/** Leaving the tab sends the app to the background, and coming back resumes it. */
export function createBrowserSystem() {
  const system = createSystemStandIn(browserRegion, localStorage);
  document.addEventListener('visibilitychange', () =>
    document.hidden ? system.background() : system.resume(),
  );
  return system;
}
