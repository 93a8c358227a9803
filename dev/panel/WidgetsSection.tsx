import { useEffect, useReducer } from 'react';
import {
  WIDGET_STYLES,
  type WidgetSize,
} from '../../libs/common/models/widget';
import type { System } from '../../libs/common/services/system';
import { WidgetPicture } from '../../libs/components/WidgetPicture/WidgetPicture';
import { MINUTE } from '../../libs/core/calendar/days';
import { faceAt } from '../../libs/core/widgets/face';
import { WIDGET } from '../../libs/styles/widget';
import type { WidgetsStandIn } from '../standIns/widgets';
import { Section, useObserved } from './controls';

const WALLPAPER = {
  display: 'grid',
  gridTemplateColumns: 'minmax(0, 1fr)',
  gap: 10,
  padding: 10,
  borderRadius: 28,
  background: `linear-gradient(${WIDGET.wallpaper.join()})`,
};
const PAIR = {
  display: 'grid',
  gridTemplateColumns: 'repeat(2, minmax(0, 1fr))',
  gap: 10,
};

interface WidgetsSectionProps {
  widgets: WidgetsStandIn;
  system: System;
  onOpen(url: string): void;
}

/** Like a real widget, it reads only the published data, the clock and the zone. */
export function WidgetsSection({
  widgets,
  system,
  onOpen,
}: WidgetsSectionProps) {
  const data = useObserved({ get: widgets.data, subscribe: widgets.subscribe });
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(redraw, MINUTE);
    return () => clearInterval(timer);
  }, []);

  if (!data) {
    return (
      <Section title="Widgets">
        <p className="hint">The app has published nothing yet.</p>
      </Section>
    );
  }

  const face = faceAt(data, { now: system.now(), zone: system.region().zone });
  const pictures = (size: WidgetSize) =>
    WIDGET_STYLES.map(look => (
      <WidgetPicture key={look} {...{ data, face, size, look, onOpen }} />
    ));
  return (
    <Section title="Widgets">
      <div
        dir={data.rtl ? 'rtl' : 'ltr'}
        lang={data.language}
        style={WALLPAPER}
      >
        <div style={PAIR}>{pictures('small')}</div>
        {pictures('medium')}
      </div>
    </Section>
  );
}
