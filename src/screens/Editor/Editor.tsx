import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { StackProps } from '../../../libs/common/routes';
import { Button } from '../../../libs/components/Button/Button';
import { Page } from '../../../libs/components/Page/Page';
import { ChecklistSection } from './ChecklistSection';
import { DetailsSection } from './Details/DetailsSection';
import { NotesSection } from './NotesSection';
import { RemindersSection } from './Reminders/RemindersSection';
import { styles } from './style';
import { TitleSection } from './Title/TitleSection';
import { useEventForm } from './useEventForm';
import { WhenSection } from './When/WhenSection';

export function Editor(props: StackProps<'Editor'>) {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const { form, isNew, save } = useEventForm(props);

  const submit = form.handleSubmit(save, errors =>
    // The fields that can be wrong are the first two and the last two.
    errors.title || errors.when
      ? scroll.current?.scrollTo({ y: 0 })
      : scroll.current?.scrollToEnd(),
  );

  return (
    <Page
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      scrollRef={scroll}
      leading={
        <Button
          kind="plain"
          label={t('common.cancel')}
          onPress={props.navigation.goBack}
          style={styles.headerButton}
          testID="editor-cancel"
        />
      }
      trailing={
        <Button
          kind="plain"
          label={t('common.save')}
          disabled={form.formState.isSubmitting}
          onPress={submit}
          style={styles.headerButton}
          testID="editor-save"
        />
      }
    >
      <FormProvider {...form}>
        <TitleSection />
        <WhenSection />
        <RemindersSection />
        <DetailsSection />
        <ChecklistSection />
        <NotesSection />
      </FormProvider>
    </Page>
  );
}
