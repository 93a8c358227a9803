import { CheckRow } from '../../../libs/components/CheckRow/CheckRow';
import { useEventLook } from '../../../libs/components/EventTile/useEventLook';
import { Row } from '../../../libs/components/Row/Row';
import type { Candidate, Skipped } from '../../../libs/core/calendarFile/entry';
import { useLocale } from '../../../libs/providers/locale';
import { useAppSelector } from '../../../libs/redux/hooks';
import { TILES } from '../../../libs/styles/theme';
import { describeSchedule, describeSkip } from './wording';

interface CandidateRowProps extends Candidate {
  checked: boolean;
  onChange(): void;
}

export function CandidateRow({ event, changes, ...tick }: CandidateRowProps) {
  const locale = useLocale();
  const hijriShift = useAppSelector(state => state.settings.hijriShift);
  const look = useEventLook(event);
  const changed = changes.length > 0;
  return (
    <CheckRow
      {...tick}
      icon={changed ? 'warning' : look.icon}
      color={changed ? TILES.gold : look.color}
      title={event.title}
      subtitle={[
        describeSchedule(event, hijriShift, locale),
        ...changes.map(change => locale.t(`calendarImport.changes.${change}`)),
      ].join('\n')}
      testID="import-candidate"
    />
  );
}

export function SkippedRow(entry: Skipped) {
  const locale = useLocale();
  return (
    <Row
      icon={entry.reason === 'alreadyAdded' ? 'checkmark' : 'remove'}
      color={TILES.slate}
      title={entry.title}
      subtitle={describeSkip(entry, locale)}
      testID="import-skipped"
    />
  );
}
