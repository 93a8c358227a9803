import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Category } from '../../common/models/category';
import type { EventRecord } from '../../common/models/event';
import type { Accent } from '../../common/models/settings';
import {
  DATE_SLOT,
  WIDGET_DATA_VERSION,
  type WidgetData,
  type WidgetTile,
} from '../../common/models/widget';
import type { At } from '../../core/calendar/zone';
import { eventLink } from '../../core/events/link';
import { outlookOf } from '../../core/widgets/outlook';
import type { Locale } from '../../localization/locale';
import { glyphOf } from '../../styles/icons';
import { ON_PHOTO, NO_CATEGORY_COLOR } from '../../styles/theme';
import { widgetPalette } from '../../styles/widget';
import type { RootState } from '../root';
import { selectLocale } from './context';
import { selectEventsIgnoringTicks } from './events';

interface WidgetSources {
  events: readonly EventRecord[];
  categories: readonly Category[];
  accent: Accent;
  locale: Locale;
}

/** Half of an emoji, for which Swift would refuse the whole file. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

function remembered(word: (value: number) => string) {
  const texts = new Map<number, string>();
  return (value: number) => {
    const text = texts.get(value) ?? word(value);
    texts.set(value, text);
    return text;
  };
}

/** Every change words the same year again, and Intl is slow on a phone. */
const wordingOf = lruMemoize(({ t, date, time }: Locale) => ({
  count: remembered(count =>
    count === 0 ? t('common.today') : t('time.days', { count }),
  ),
  nearDate: remembered(day => date(day, 'short')),
  farDate: remembered(day => date(day, 'medium')),
  time: remembered(minute =>
    t('time.dateTime', { date: DATE_SLOT, time: time(minute) }),
  ),
}));

function createTiles(categories: readonly Category[]) {
  const colors = new Map<string | null, string>(
    categories.map(({ id, color }) => [id, color]),
  );
  const tiles: WidgetTile[] = [];
  const indexes = new Map<string, number>();

  function tileOf({ icon, categoryId }: EventRecord) {
    const background = colors.get(categoryId) ?? NO_CATEGORY_COLOR;
    const look = `${background} ${icon}`;
    const index =
      indexes.get(look) ??
      tiles.push({ glyph: glyphOf(icon), background, color: ON_PHOTO.text }) -
        1;
    indexes.set(look, index);
    return index;
  }

  return { tiles, tileOf };
}

/** The data for every widget on both platforms. Notes and places stay out of it. */
export function makeWidgetData(sources: WidgetSources, at: At): WidgetData {
  const { accent, locale } = sources;
  const { firstDay, lastDay, dates, chosen, counts } = outlookOf(
    sources.events,
    at,
  );
  const wording = wordingOf(locale);
  const { tiles, tileOf } = createTiles(sources.categories);

  const times: WidgetData['times'] = {};
  const events = chosen.map(({ event, date, minute }) => {
    if (minute !== undefined) {
      times[minute] ??= wording.time(minute);
    }
    const title = event.title.replace(LONE_SURROGATE, '');
    return { id: event.id, title, tile: tileOf(event), date, minute };
  });

  return {
    version: WIDGET_DATA_VERSION,
    language: locale.code,
    rtl: locale.rtl,
    accent,
    firstDay,
    lastDay,
    linkPrefix: eventLink(''),
    palettes: {
      light: widgetPalette('day', accent),
      dark: widgetPalette('night', accent),
    },
    emptyText: locale.t('widgets.empty'),
    expiredText: locale.t('widgets.expired'),
    separator: locale.t('common.separator'),
    counts: Object.fromEntries(
      [...counts].map(count => [count, wording.count(count)]),
    ),
    times,
    tiles,
    dates: dates.map(({ day, next }) => ({
      day,
      text: day > lastDay ? wording.farDate(day) : wording.nearDate(day),
      next,
    })),
    events,
  };
}

/** Keeps its identity until something that a widget may show changes. */
export const selectWidgetSources = createSelector(
  [
    selectEventsIgnoringTicks,
    (state: RootState) => state.categories,
    (state: RootState) => state.settings.accent,
    // It changes with the Hijri correction too.
    selectLocale,
  ],
  (events, categories, accent, locale): WidgetSources => ({
    events,
    categories,
    accent,
    locale,
  }),
  { memoize: lruMemoize },
);
