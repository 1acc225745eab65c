import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLocalizer } from './useLocalizer';
import { useServices } from './useServices';
import { useShowToast } from './useToast';

export interface EditorSave {
  isSaving: boolean;
  /** Runs `save` unless one is running. The screen may be left without a question while it runs. */
  runSave: (save: () => Promise<void>) => void;
}

/** Asks before a screen with unsaved changes is left, and ignores a second tap on Save. */
export function useEditorSave(hasChanges: boolean): EditorSave {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { t } = useLocalizer();
  const showToast = useShowToast();
  const [isSaving, setIsSaving] = useState(false);
  const isSavingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavingRef.current) return navigation.dispatch(data.action);
    void dialogs
      .requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      })
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  function updateSaving(value: boolean): void {
    isSavingRef.current = value;
    setIsSaving(value);
  }

  function runSave(save: () => Promise<void>): void {
    if (isSavingRef.current) return;
    Keyboard.dismiss();
    // An error from an earlier attempt no longer applies.
    showToast(null);
    updateSaving(true);
    void save().finally(() => updateSaving(false));
  }

  return { isSaving, runSave };
}
