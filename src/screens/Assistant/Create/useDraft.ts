import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DraftSource } from '../../../../libs/common/models/aiRequest';
import { useDialog } from '../../../../libs/components/Dialog/useDialog';
import { useToast } from '../../../../libs/components/Toast/Toast';
import type { DateIssue } from '../../../../libs/core/ai/draft';
import { YEAR_RANGE } from '../../../../libs/core/calendar/validate';
import { ymdText } from '../../../../libs/core/calendar/wallText';
import { useLocale } from '../../../../libs/providers/locale';
import { draftRequest } from '../../../../libs/redux/ai/requests';
import { sendDraft } from '../../../../libs/redux/thunks/ai';
import { useReview } from '../Review/useReview';

/** Drafts an event, and opens it in the editor. Only Save there stores it. */
export function useDraft() {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const { review, reviewSheet } = useReview();

  function dateMessage(issue: DateIssue) {
    if (issue.problem === 'missing') {
      return t('ai.create.noDate');
    }
    const { problem, calendar, date } = issue;
    // The Gregorian formatter would carry 30 February over into March.
    const inWords = calendar === 'hijri' && date.m >= 1 && date.m <= 12;
    return t(`editor.errors.${problem}`, {
      date: inWords ? locale.hijriDate(date) : locale.digits(ymdText(date)),
      ...YEAR_RANGE[calendar],
    });
  }

  async function draft(source: DraftSource) {
    const drafted = await review({
      build: () => draftRequest(source),
      send: sendDraft,
    });
    if (!drafted) {
      return false;
    }
    const { prefill, issue } = drafted;
    navigation.navigate('Editor', { prefill });
    if (issue?.problem === 'unreadable') {
      toast(t('ai.failures.unreadable'), 'alert-circle');
    } else if (issue) {
      dialog.inform({ title: dateMessage(issue) });
    }
    return true;
  }

  return { draft, reviewSheet };
}
