import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AppContext } from '../../commands/appContext';
import type { Commit } from '../../commands/transaction';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { EditorScreen } from '../../components/EditorScreen';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { TitleField } from '../../components/TitleField';
import type { LabelNameError } from '../../domain/label';
import type { LabelColor } from '../../domain/list';
import { useCommand } from '../../hooks/useCommand';
import { useEditorSave } from '../../hooks/useEditorSave';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';

/** Where the reminders of a deleted list or category can go. */
export type DeletionTarget = Pick<SheetAction, 'icon' | 'label' | 'isDestructive'> & { id: string | null };

export interface LabelDeletion {
  reminderCount: number;
  targets: readonly DeletionTarget[];
  deleteLabel: (context: AppContext, targetId: string | null) => Promise<Commit<void>>;
}

interface LabelEditorProps {
  kind: 'list' | 'category';
  name: string;
  color: LabelColor;
  icon: IconName;
  nameError: LabelNameError | undefined;
  isNew: boolean;
  hasChanges: boolean;
  onChangeName: (name: string) => void;
  saveLabel: (context: AppContext) => Promise<unknown>;
  /** Absent when the list or category cannot be deleted. */
  deletion?: LabelDeletion;
  children: ReactNode;
}

/** The parts that the list editor and the category editor share: the name, saving and deleting. */
export function LabelEditor(props: LabelEditorProps): ReactElement {
  const { kind, name, color, icon, nameError, isNew, hasChanges, onChangeName, saveLabel, deletion, children } = props;
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { runCommand, runUndoable } = useCommand();
  const { isSaving, runSave } = useEditorSave(hasChanges);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);

  function saveAndLeave(): void {
    setIsErrorVisible(nameError !== undefined);
    if (nameError) return;
    runSave(async () => {
      if ((await runCommand(saveLabel)).isSuccess) navigation.goBack();
    });
  }

  function deleteAndLeave({ deleteLabel }: LabelDeletion, targetId: string | null): void {
    runSave(async () => {
      const { isSuccess } = await runUndoable(
        (context) => deleteLabel(context, targetId),
        () => t(`lists.${kind}.deleted`),
      );
      if (isSuccess) navigation.goBack();
    });
  }

  return (
    <EditorScreen isSaving={isSaving} onSave={saveAndLeave}>
      <View style={styles.preview}>
        <IconTile icon={icon} tone={color} size={64} />
      </View>
      <TitleField
        label={t('lists.name')}
        placeholder={t(`lists.${kind}.placeholder`)}
        value={name}
        onChange={onChangeName}
        error={isErrorVisible && nameError ? t(`lists.errors.${nameError}`) : undefined}
        autoFocus={isNew}
      />
      {children}
      {deletion && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t(`lists.${kind}.delete`)}
          onPress={() => (deletion.reminderCount > 0 ? setIsChoosingTarget(true) : deleteAndLeave(deletion, null))}
          style={styles.delete}
        />
      )}
      {deletion && isChoosingTarget && (
        <ActionSheet
          title={t('lists.contentsQuestion', { count: deletion.reminderCount })}
          actions={deletion.targets.map(({ id, ...action }) => ({
            ...action,
            onPress: () => deleteAndLeave(deletion, id),
          }))}
          onClose={() => setIsChoosingTarget(false)}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  preview: { marginVertical: spacing.md },
  delete: { marginTop: spacing.xxl },
});
