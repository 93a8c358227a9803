import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiRequest } from '../../../../libs/common/models/aiRequest';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import { type Errand, Review } from './Review';

interface Opened {
  body: ReactNode;
  cancel(): void;
}

/** Every request starts here, so that none is sent before the user has seen it. */
export function useReview() {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Opened | null>(null);

  // A call does not outlive the screen that made it.
  useEffect(() => opened?.cancel, [opened]);

  /** Resolves to the errand's value, or to null when the user gives up. */
  const review = <Request extends AiRequest, Value>(
    errand: Errand<Request, Value>,
  ) =>
    new Promise<Value | null>(resolve => {
      const controller = new AbortController();
      const entry: Opened = {
        body: <Review errand={errand} controller={controller} onEnd={end} />,
        cancel: () => end(null),
      };
      function end(value: Value | null) {
        controller.abort();
        setOpened(current => (current === entry ? null : current));
        resolve(value);
      }
      setOpened(entry);
    });

  const reviewSheet = (
    <Sheet
      title={t('ai.review.title')}
      visible={opened !== null}
      onClose={() => opened?.cancel()}
      testID="ai-review"
    >
      {opened?.body}
    </Sheet>
  );

  return { review, reviewSheet };
}
