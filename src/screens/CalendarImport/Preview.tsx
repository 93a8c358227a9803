import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddEventsButton } from '../../../libs/components/AddEventsButton/AddEventsButton';
import { GroupCell } from '../../../libs/components/GroupCell/GroupCell';
import { LongList } from '../../../libs/components/LongList/LongList';
import { Page } from '../../../libs/components/Page/Page';
import { SectionTitle } from '../../../libs/components/SectionTitle/SectionTitle';
import type { ImportPreview } from '../../../libs/redux/thunks/calendarFile';
import { AnotherFileButton } from './AnotherFileButton';
import { PreviewHeader } from './PreviewHeader';
import { CandidateRow, SkippedRow } from './rows';
import { styles } from './style';

export function Preview({ candidates, skipped }: ImportPreview) {
  const { t } = useTranslation();
  const [unticked, setUnticked] = useState(() => new Set<string>());
  const entries = useMemo(
    () => [...candidates, ...skipped],
    [candidates, skipped],
  );
  const chosen = candidates
    .map(({ event }) => event)
    .filter(({ id }) => !unticked.has(id));
  const firstSkipped = candidates.length;

  const toggle = (id: string) =>
    setUnticked(before => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });

  return (
    <Page
      title={t('calendarImport.title')}
      scroll={false}
      footer={
        candidates.length > 0 ? (
          <AddEventsButton events={chosen} testID="import-confirm" />
        ) : (
          <AnotherFileButton />
        )
      }
    >
      <LongList
        data={entries}
        extraData={unticked}
        tabIndex={0}
        ListHeaderComponent={
          <PreviewHeader
            candidates={candidates}
            tickedCount={chosen.length}
            skippedCount={skipped.length}
            onUntick={setUnticked}
          />
        }
        renderItem={({ item, index }) => (
          <>
            {index === firstSkipped && (
              <SectionTitle style={styles.skippedTitle}>
                {t('calendarImport.skipped', { total: skipped.length })}
              </SectionTitle>
            )}
            <GroupCell
              first={index === 0 || index === firstSkipped}
              last={index === firstSkipped - 1 || index === entries.length - 1}
            >
              {'event' in item ? (
                <CandidateRow
                  {...item}
                  checked={!unticked.has(item.event.id)}
                  onChange={() => toggle(item.event.id)}
                />
              ) : (
                <SkippedRow {...item} />
              )}
            </GroupCell>
          </>
        )}
      />
    </Page>
  );
}
