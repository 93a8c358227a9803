import { useTranslation } from 'react-i18next';
import type { CountdownEvent } from '../../../libs/common/models/event';
import { Banner } from '../../../libs/components/Banner/Banner';
import { entryFor } from '../../../libs/core/phoneCalendar/entry';
import { useAt } from '../../../libs/providers/clock';
import { useServices } from '../../../libs/providers/services';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { requestCalendarAccess } from '../../../libs/redux/thunks/phoneCalendar';

/** Says why the event's entry in the phone's calendar is missing or behind. */
export function CalendarBanner({ event }: { event: CountdownEvent }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const at = useAt();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state => state.permissions.calendarProblem);
  const link = useAppSelector(state => state.calendarLinks.byEvent[event.id]);

  if (
    !problem ||
    !event.addToDeviceCalendar ||
    link?.written === entryFor(event, at).version
  ) {
    return null;
  }

  const retry = {
    label: t('common.retry'),
    onPress: () => dispatch(requestCalendarAccess()),
  };
  const openSettings = {
    label: t('common.openSettings'),
    onPress: () => system.openAppSettings(),
  };
  const denied = problem === 'denied';
  return (
    <Banner
      icon="calendar"
      text={t(denied ? 'editor.calendarDenied' : 'phoneCalendar.failed')}
      actions={denied ? [openSettings, retry] : [retry]}
      testID="calendar-banner"
    />
  );
}
