import { Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { LIMITS } from '../../../libs/common/limits';
import { Group } from '../../../libs/components/Group/Group';
import { IconButton } from '../../../libs/components/IconButton/IconButton';
import { IconTile } from '../../../libs/components/IconTile/IconTile';
import { InputRow } from '../../../libs/components/InputRow/InputRow';
import { Note } from '../../../libs/components/Note/Note';
import type { EventForm } from '../../../libs/core/events/form';
import { TILES } from '../../../libs/styles/theme';
import { AddRow } from './AddRow';

export function ChecklistSection() {
  const { t } = useTranslation();
  const { fields, insert, remove } = useFieldArray<EventForm, 'checklist'>({
    name: 'checklist',
  });
  const addAt = (index: number) =>
    insert(index, { id: uuid(), text: '', done: false });

  return (
    <Group title={t('event.checklist')}>
      {fields.map(({ id, done }, index) => (
        <Controller<EventForm, `checklist.${number}.text`>
          key={id}
          name={`checklist.${index}.text`}
          render={({ field, fieldState }) => (
            <>
              <InputRow
                ref={field.ref}
                leading={
                  <IconTile
                    icon={done ? 'checkmark' : 'ellipse-outline'}
                    color={TILES.slate}
                  />
                }
                label={t('editor.item')}
                value={field.value}
                onChangeText={field.onChange}
                enterKeyHint="next"
                submitBehavior={field.value === '' ? 'blurAndSubmit' : 'submit'}
                onSubmitEditing={() => field.value !== '' && addAt(index + 1)}
                trailing={
                  <IconButton
                    kind="quiet"
                    icon="close"
                    label={t('editor.removeItem')}
                    onPress={() => remove(index)}
                  />
                }
                testID="editor-item"
              />
              {fieldState.error && (
                <Note error>
                  {t('common.tooLong', { limit: LIMITS.checklistText })}
                </Note>
              )}
            </>
          )}
        />
      ))}
      <AddRow
        title={t('editor.addItem')}
        onPress={() => addAt(fields.length)}
        testID="editor-add-item"
      />
    </Group>
  );
}
