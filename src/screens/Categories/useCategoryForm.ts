import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { LIMITS } from '../../../libs/common/limits';
import type { Category } from '../../../libs/common/models/category';
import {
  applyEdits,
  type CategoryEdits,
  nameProblem,
} from '../../../libs/core/categories/edit';
import { useLocale } from '../../../libs/providers/locale';
import { useAppSelector } from '../../../libs/redux/hooks';
import { TILES } from '../../../libs/styles/theme';

const untouched = () => ({
  newId: uuid(),
  edits: {} as CategoryEdits,
  submitted: false,
});

const unusedColor = (categories: Category[]) =>
  Object.values(TILES).find(color =>
    categories.every(used => used.color !== color),
  ) ?? TILES.teal;

/** The fields of `existing`, or of a new category. */
export function useCategoryForm(existing?: Category) {
  const { t } = useTranslation();
  const { categoryName } = useLocale();
  const stored = useAppSelector(state => state.categories);
  const [{ newId, edits, submitted }, setForm] = useState(untouched);

  const start = existing ?? {
    id: newId,
    name: '',
    color: unusedColor(stored),
    builtIn: false,
  };
  const category = applyEdits(start, edits, categoryName);
  const problem = nameProblem(category, stored, categoryName);
  const errors = {
    required: t('categories.nameRequired'),
    taken: t('categories.nameTaken'),
    tooLong: t('common.tooLong', { limit: LIMITS.categoryName }),
  };

  return {
    initialName: categoryName(start),
    color: category.color,
    error: submitted && problem ? errors[problem] : undefined,
    changed: category.name !== start.name || category.color !== start.color,
    edit: (more: CategoryEdits) =>
      setForm(form => ({ ...form, edits: { ...form.edits, ...more } })),
    /** The category to save, or null once the error is showing. */
    submit() {
      setForm(form => ({ ...form, submitted: true }));
      return problem ? null : category;
    },
    reset: () => setForm(untouched()),
  };
}
