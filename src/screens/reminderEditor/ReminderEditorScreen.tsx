import type { ReactElement } from 'react';

import type { EditorField } from './editorFields';
import { NotificationSection } from './NotificationSection';
import { PassedTimeHint } from './PassedTimeHint';
import { SummarySentence } from './SummarySentence';
import { useReminderEditor } from './useReminderEditor';
import { WhenSection } from './WhenSection';
import { EditorScreen } from '../../components/EditorScreen';
import { CategoryField, ListField } from '../../components/reminder/LabelFields';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { TitleField } from '../../components/TitleField';
import { useExpandedField } from '../../hooks/useExpandedField';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ScreenProps } from '../../navigation/routes';
import { AttachmentField } from '../attachments/AttachmentField';
import { DictationButton } from '../phrase/DictationButton';
import { PhraseSuggestion } from '../phrase/PhraseSuggestion';
import { TemplateSuggestions } from '../templates/TemplateSuggestions';

export function ReminderEditorScreen(props: ScreenProps<'ReminderEditor'>): ReactElement {
  const { t } = useLocalizer();
  const { draft, preview, errors, attachmentDraft, isSaving, changeDraft, saveDraft } = useReminderEditor(props);
  const getExpansion = useExpandedField<EditorField>();
  const { reminderId, initialFields } = props.route.params ?? {};
  const isNew = !reminderId;
  const partProps = { draft, preview, errors, isNew, onChange: changeDraft, getExpansion };

  return (
    <EditorScreen isSaving={isSaving} onSave={saveDraft}>
      <TitleField
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        value={draft.title}
        onChange={(title) => changeDraft({ title })}
        error={errors.title && t(`editor.errors.${errors.title}`)}
        autoFocus={isNew && !initialFields?.title}
        trailing={<DictationButton draft={draft} onApply={changeDraft} />}
      />
      {isNew && draft.title === '' && <TemplateSuggestions onApply={changeDraft} />}
      <PhraseSuggestion draft={draft} onApply={changeDraft} />
      <SummarySentence {...partProps} />
      <PassedTimeHint {...partProps} />
      <WhenSection {...partProps} />
      <NotificationSection {...partProps} />
      <Section title={t('editor.details')}>
        <ListField value={draft.listId} onChange={(listId) => changeDraft({ listId })} {...getExpansion('list')} />
        <CategoryField
          value={draft.categoryId}
          onChange={(categoryId) => changeDraft({ categoryId })}
          {...getExpansion('category')}
        />
        <AttachmentField attachmentDraft={attachmentDraft} />
        <TextField
          multiline
          label={t('editor.notes')}
          placeholder={t('editor.notesPlaceholder')}
          value={draft.notes}
          onChangeText={(notes) => changeDraft({ notes })}
          error={errors.notes && t(`editor.errors.${errors.notes}`)}
        />
      </Section>
    </EditorScreen>
  );
}
