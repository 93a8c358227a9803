import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { LongList } from '../../../../libs/components/LongList/LongList';
import { SectionTitle } from '../../../../libs/components/SectionTitle/SectionTitle';
import type { AgendaItem } from '../../../../libs/core/agenda/agenda';
import type { Shown } from '../../../../libs/core/agenda/filter';
import {
  type Section,
  sectionsOf,
} from '../../../../libs/core/agenda/sections';
import { OnThisDayBanner } from '../OnThisDayBanner';
import { EventRow } from './EventRow';
import { NextUp } from './NextUp';
import { useStyles } from './style';

type Line = Section['key'] | AgendaItem;

const isEvent = (line: Line | undefined) => typeof line === 'object';
const keyOf = (line: Line) => (isEvent(line) ? line.event.id : line);

export function EventList({ shown }: { shown: Shown }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<FlatList<Line>>(null);
  useScrollToTop(list);
  const lines = sectionsOf(shown).reduce<Line[]>(
    (all, { key, items }) => all.concat(key, items),
    [],
  );

  return (
    <LongList
      ref={list}
      data={lines}
      keyExtractor={keyOf}
      ListHeaderComponent={
        <>
          <OnThisDayBanner past={shown.past} />
          {shown.upcoming.length > 0 && <NextUp item={shown.upcoming[0]} />}
        </>
      }
      renderItem={({ item, index }) =>
        isEvent(item) ? (
          <EventRow
            item={item}
            first={!isEvent(lines[index - 1])}
            last={!isEvent(lines[index + 1])}
          />
        ) : (
          <SectionTitle style={styles.section}>
            {t(`home.sections.${item}`)}
          </SectionTitle>
        )
      }
    />
  );
}
