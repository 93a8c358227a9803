import { useTranslation } from 'react-i18next';
import type { Category } from '../../../libs/common/models/category';
import { Button } from '../../../libs/components/Button/Button';
import { useDialog } from '../../../libs/components/Dialog/useDialog';
import { Field } from '../../../libs/components/Field/Field';
import { Sheet } from '../../../libs/components/Sheet/Sheet';
import { useLocale } from '../../../libs/providers/locale';
import { useAppDispatch } from '../../../libs/redux/hooks';
import {
  deleteCategory,
  saveCategory,
} from '../../../libs/redux/thunks/categories';
import { Palette } from './Palette';
import { useCategoryForm } from './useCategoryForm';

interface CategorySheetProps {
  visible: boolean;
  /** Left out for a new one. */
  category?: Category;
  onClose(): void;
  onSaved?(category: Category): void;
}

export function CategorySheet({
  visible,
  category,
  onClose,
  onSaved,
}: CategorySheetProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const form = useCategoryForm(category);

  function close() {
    form.reset();
    onClose();
  }

  function save() {
    const saved = form.submit();
    if (saved) {
      dispatch(saveCategory(saved));
      onSaved?.(saved);
      close();
    }
  }

  async function remove(doomed: Category) {
    const sure = await dialog.confirm({
      title: t('detail.deleteTitle', { title: locale.categoryName(doomed) }),
      message: t('categories.deleteText'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) {
      close();
      dispatch(deleteCategory(doomed.id));
    }
  }

  return (
    <Sheet
      visible={visible}
      dirty={form.changed}
      title={t(category ? 'categories.edit' : 'editor.newCategory')}
      onClose={close}
      testID="category-sheet"
    >
      <Field
        icon="pricetag"
        label={t('categories.name')}
        defaultValue={form.initialName}
        error={form.error}
        returnKeyType="done"
        onChangeText={name => form.edit({ name })}
        testID="category-name"
      />
      <Palette color={form.color} onChange={color => form.edit({ color })} />
      <Button label={t('common.save')} onPress={save} testID="category-save" />
      {category && (
        <Button
          kind="plainDanger"
          label={t('common.delete')}
          onPress={() => remove(category)}
          testID="category-delete"
        />
      )}
    </Sheet>
  );
}
