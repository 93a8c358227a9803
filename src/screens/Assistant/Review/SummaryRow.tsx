import type { EventSummary } from '../../../../libs/common/models/aiRequest';
import { Row } from '../../../../libs/components/Row/Row';
import { useLocale } from '../../../../libs/providers/locale';
import { TILES } from '../../../../libs/styles/theme';
import { useSentDate } from './useSentDate';

export function SummaryRow({ event }: { event: EventSummary }) {
  const { list, isolate } = useLocale();
  const facts = list([useSentDate(event.date), event.category]);
  return (
    <Row
      icon="calendar"
      color={TILES.green}
      title={event.title}
      subtitle={event.notes ? `${facts}\n${isolate(event.notes)}` : facts}
    />
  );
}
