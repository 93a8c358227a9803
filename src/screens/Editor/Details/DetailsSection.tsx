import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeniedBanner } from '../../../../libs/components/DeniedBanner/DeniedBanner';
import { Group } from '../../../../libs/components/Group/Group';
import { IconTile } from '../../../../libs/components/IconTile/IconTile';
import { InputRow } from '../../../../libs/components/InputRow/InputRow';
import { SwitchRow } from '../../../../libs/components/SwitchRow/SwitchRow';
import { useAppDispatch } from '../../../../libs/redux/hooks';
import { requestCalendarAccess } from '../../../../libs/redux/thunks/phoneCalendar';
import { SUBJECTS } from '../../../../libs/styles/subjects';
import { TILES } from '../../../../libs/styles/theme';
import { useField } from '../useField';
import { BackgroundRow } from './BackgroundRow';
import { CategoryRow } from './CategoryRow';

export function DetailsSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [place, setPlace] = useField('place');
  const [linked, setLinked] = useField('addToDeviceCalendar');
  const [denied, setDenied] = useState(false);

  async function link(wanted: boolean) {
    const allowed = wanted && (await dispatch(requestCalendarAccess()));
    setLinked(allowed);
    setDenied(wanted && !allowed);
  }

  return (
    <>
      <Group title={t('editor.details')}>
        <CategoryRow />
        <InputRow
          leading={<IconTile {...SUBJECTS.place} />}
          label={t('event.place')}
          value={place}
          onChangeText={setPlace}
          enterKeyHint="done"
          testID="editor-place"
        />
        <BackgroundRow />
        <SwitchRow
          icon="phone-portrait"
          color={TILES.slate}
          title={t('editor.phoneCalendar')}
          checked={linked}
          onChange={link}
          testID="editor-phone-calendar"
        />
      </Group>
      {denied && (
        <DeniedBanner icon="calendar" text={t('editor.calendarDenied')} />
      )}
    </>
  );
}
