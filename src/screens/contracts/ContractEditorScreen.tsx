import type { ReactElement } from 'react';

import { CostSection } from './editor/CostSection';
import { DocumentImport } from './editor/DocumentImport';
import { ProviderSection } from './editor/ProviderSection';
import { TermSection } from './editor/TermSection';
import { TypeField } from './editor/TypeField';
import { useContractEditor } from './editor/useContractEditor';
import { EditorScreen } from '../../components/EditorScreen';
import { CategoryField, ListField } from '../../components/reminder/LabelFields';
import { LeadDaysField } from '../../components/reminder/LeadDaysField';
import { NotifyTimeField } from '../../components/reminder/NotifyTimeField';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { TitleField } from '../../components/TitleField';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ScreenProps } from '../../navigation/routes';
import { AttachmentField } from '../attachments/AttachmentField';

export function ContractEditorScreen(props: ScreenProps<'ContractEditor'>): ReactElement {
  const { t } = useLocalizer();
  const { form, attachmentDraft, isSaving, applyDocument, saveDraft } = useContractEditor(props);
  const { draft, changeDraft, getError, getExpansion } = form;

  return (
    <EditorScreen isSaving={isSaving} onSave={saveDraft}>
      <TitleField
        label={t('editor.title')}
        placeholder={t('contracts.editor.titlePlaceholder')}
        value={draft.title}
        onChange={(title) => changeDraft({ title })}
        error={getError('title')}
      />
      <DocumentImport onApply={applyDocument} />
      <TypeField {...form} />
      <TermSection {...form} />
      <CostSection {...form} />
      <ProviderSection {...form} />
      <Section title={t('editor.notification')}>
        <NotifyTimeField
          value={draft.notifyTime}
          onChange={(notifyTime) => changeDraft({ notifyTime })}
          {...getExpansion('notifyTime')}
        />
        <LeadDaysField
          label={t('editor.earlyNotice')}
          value={draft.leadDays}
          onChange={(leadDays) => changeDraft({ leadDays })}
          {...getExpansion('leadDays')}
        />
      </Section>
      <Section title={t('editor.details')}>
        <ListField value={draft.listId} onChange={(listId) => changeDraft({ listId })} {...getExpansion('listId')} />
        <CategoryField
          value={draft.categoryId}
          onChange={(categoryId) => changeDraft({ categoryId })}
          {...getExpansion('categoryId')}
        />
        <AttachmentField attachmentDraft={attachmentDraft} />
        <TextField
          multiline
          label={t('editor.notes')}
          placeholder={t('contracts.editor.notesPlaceholder')}
          value={draft.notes}
          onChangeText={(notes) => changeDraft({ notes })}
          error={getError('notes')}
        />
      </Section>
    </EditorScreen>
  );
}
