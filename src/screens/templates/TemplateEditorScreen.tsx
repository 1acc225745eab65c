import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { deleteTemplate, editTemplate } from '../../commands/templates/changeTemplate';
import { Button } from '../../components/Button';
import { EditorScreen } from '../../components/EditorScreen';
import { EmptyState } from '../../components/EmptyState';
import { FieldRow } from '../../components/FieldRow';
import { CategoryField } from '../../components/reminder/LabelFields';
import { LeadDaysField } from '../../components/reminder/LeadDaysField';
import { NotifyTimeField } from '../../components/reminder/NotifyTimeField';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { TitleField } from '../../components/TitleField';
import { isDeepEqual } from '../../domain/difference';
import { createEmptyDraft, validateDraft } from '../../domain/reminder';
import { changeSchedule, type Schedule } from '../../domain/schedule';
import { getTemplateFields, type Template } from '../../domain/template';
import { useAppContext, useToday } from '../../hooks/useAppState';
import { useCommand, type CommandOutcome } from '../../hooks/useCommand';
import { useEditorSave } from '../../hooks/useEditorSave';
import { useExpandedField } from '../../hooks/useExpandedField';
import { useLocalizer } from '../../hooks/useLocalizer';
import { describeRepeat } from '../../i18n/describeSchedule';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { RepeatOptions } from '../reminderEditor/RepeatOptions';

function TemplateForm({ template }: { template: Template }): ReactElement {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const { runCommand, runUndoable } = useCommand();
  const getExpansion = useExpandedField<'repeat' | 'time' | 'lead' | 'category'>();
  const [draft, setDraft] = useState(template);
  const { isSaving, runSave } = useEditorSave(!isDeepEqual(draft, template));
  const { schedule } = getTemplateFields(draft, today);
  const errors = validateDraft({ ...createEmptyDraft(today), title: draft.title, notes: draft.notes });
  const changeDraft = (fields: Partial<Template>): void => setDraft((current) => ({ ...current, ...fields }));

  function changePattern(patch: Partial<Schedule>): void {
    const { anchorDate: _anchorDate, ...pattern } = changeSchedule(schedule, patch, today);
    changeDraft({ pattern });
  }

  function runAndLeave(run: () => Promise<CommandOutcome<unknown>>): void {
    runSave(async () => {
      if ((await run()).isSuccess) navigation.goBack();
    });
  }

  function saveDraft(): void {
    if (Object.keys(errors).length === 0) runAndLeave(() => runCommand((context) => editTemplate(context, draft)));
  }

  function removeTemplate(): void {
    runAndLeave(() =>
      runUndoable(
        (context) => deleteTemplate(context, template.id),
        () => t('templates.deleted'),
      ),
    );
  }

  return (
    <EditorScreen isSaving={isSaving} onSave={saveDraft}>
      <TitleField
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        value={draft.title}
        onChange={(title) => changeDraft({ title })}
        error={errors.title && t(`editor.errors.${errors.title}`)}
      />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('templates.editorHint')}
      </Text>
      <FieldRow
        icon="repeat-outline"
        label={t('editor.repeat')}
        value={describeRepeat(localizer, schedule)}
        {...getExpansion('repeat')}
      >
        <RepeatOptions schedule={schedule} onChange={changePattern} />
      </FieldRow>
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
      <CategoryField
        value={draft.categoryId}
        onChange={(categoryId) => changeDraft({ categoryId })}
        {...getExpansion('category')}
      />
      <TextField
        multiline
        label={t('editor.notes')}
        placeholder={t('editor.notesPlaceholder')}
        value={draft.notes}
        onChangeText={(notes) => changeDraft({ notes })}
        error={errors.notes && t(`editor.errors.${errors.notes}`)}
      />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('templates.delete')}
        onPress={removeTemplate}
        style={styles.delete}
      />
    </EditorScreen>
  );
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactElement {
  const { t } = useLocalizer();
  const { store } = useAppContext();
  // Read once, so that the form stays in place while the screen closes after a deletion.
  const [template] = useState(() => store.getState().templates.get(route.params.templateId));
  if (template) return <TemplateForm template={template} />;
  return (
    <StackScreen dismissal="close">
      <EmptyState icon="help-outline" title={t('templates.missing.title')} message={t('templates.missing.message')} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.lg },
  delete: { marginTop: spacing.xxl },
});
