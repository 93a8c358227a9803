import { useState } from 'react';
import { suggestedIcon } from '../../../../libs/common/models/category';
import { Group } from '../../../../libs/components/Group/Group';
import { OptionRow } from '../../../../libs/components/OptionRow/OptionRow';
import { Row } from '../../../../libs/components/Row/Row';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import { useLocale } from '../../../../libs/providers/locale';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { SUBJECTS } from '../../../../libs/styles/subjects';
import { TILES } from '../../../../libs/styles/theme';
import { CategorySheet } from '../../Categories/CategorySheet';
import { AddRow } from '../AddRow';
import { useField } from '../useField';

export function CategoryRow() {
  const { t, categoryName } = useLocale();
  const categories = useAppSelector(state => state.categories);
  const [categoryId, setCategoryId] = useField('categoryId');
  const [icon, setIcon] = useField('icon');
  const [sheet, setSheet] = useState<'list' | 'new'>();
  const current = categories.find(({ id }) => id === categoryId);
  const close = () => setSheet(undefined);

  function choose(id: string | null) {
    // The icon follows the category until the user picks another.
    if (icon === suggestedIcon(categoryId)) {
      setIcon(suggestedIcon(id));
    }
    setCategoryId(id);
    close();
  }

  return (
    <>
      <Row
        {...SUBJECTS.category}
        title={t('event.category')}
        value={current ? categoryName(current) : t('common.none')}
        onPress={() => setSheet('list')}
        testID="editor-category"
      />
      <Sheet
        title={t('event.category')}
        visible={sheet === 'list'}
        onClose={close}
      >
        <Group>
          <OptionRow
            icon="remove"
            color={TILES.slate}
            title={t('common.none')}
            checked={!current}
            onPress={() => choose(null)}
          />
          {categories.map(category => (
            <OptionRow
              key={category.id}
              icon={suggestedIcon(category.id)}
              color={category.color}
              title={categoryName(category)}
              checked={category === current}
              onPress={() => choose(category.id)}
            />
          ))}
          <AddRow
            title={t('editor.newCategory')}
            onPress={() => setSheet('new')}
          />
        </Group>
      </Sheet>
      <CategorySheet
        visible={sheet === 'new'}
        onClose={close}
        onSaved={({ id }) => choose(id)}
      />
    </>
  );
}
