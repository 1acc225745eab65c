import type { ReactElement } from 'react';

import { BirthDateField } from './BirthDateField';
import { usePersonEditor } from './usePersonEditor';
import { EditorScreen } from '../../components/EditorScreen';
import { ListField } from '../../components/reminder/LabelFields';
import { LeadDaysField } from '../../components/reminder/LeadDaysField';
import { NotifyTimeField } from '../../components/reminder/NotifyTimeField';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { TitleField } from '../../components/TitleField';
import { useExpandedField } from '../../hooks/useExpandedField';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ScreenProps } from '../../navigation/routes';

export function PersonEditorScreen(props: ScreenProps<'PersonEditor'>): ReactElement {
  const { t } = useLocalizer();
  const { draft, errors, isSaving, changeDraft, saveDraft } = usePersonEditor(props);
  const getExpansion = useExpandedField<'gift' | 'time' | 'lead' | 'list'>();
  const nameErrorKey = errors.title === 'titleMissing' ? 'nameMissing' : 'nameTooLong';

  return (
    <EditorScreen isSaving={isSaving} onSave={saveDraft}>
      <TitleField
        label={t('birthdays.editor.name')}
        placeholder={t('birthdays.editor.namePlaceholder')}
        value={draft.title}
        onChange={(title) => changeDraft({ title })}
        error={errors.title && t(`birthdays.editor.errors.${nameErrorKey}`)}
        autoFocus={!props.route.params}
      />
      <BirthDateField
        value={draft.birthDateInput}
        error={errors.birthDate}
        onChange={(birthDateInput) => changeDraft({ birthDateInput })}
      />
      <Section title={t('editor.notification')}>
        <LeadDaysField
          icon="gift-outline"
          label={t('birthdays.gift.reminder')}
          value={draft.giftLeadDays}
          onChange={(giftLeadDays) => changeDraft({ giftLeadDays })}
          {...getExpansion('gift')}
        />
        <NotifyTimeField
          value={draft.notifyTime}
          onChange={(notifyTime) => changeDraft({ notifyTime })}
          {...getExpansion('time')}
        />
        <LeadDaysField
          label={t('editor.earlyNotice')}
          value={draft.leadDays}
          onChange={(leadDays) => changeDraft({ leadDays })}
          {...getExpansion('lead')}
        />
      </Section>
      <Section title={t('editor.details')}>
        <ListField value={draft.listId} onChange={(listId) => changeDraft({ listId })} {...getExpansion('list')} />
        <TextField
          multiline
          label={t('editor.notes')}
          placeholder={t('birthdays.editor.notesPlaceholder')}
          value={draft.notes}
          onChangeText={(notes) => changeDraft({ notes })}
          error={errors.notes && t(`editor.errors.${errors.notes}`)}
        />
      </Section>
    </EditorScreen>
  );
}
