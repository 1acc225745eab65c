import { useState, type ReactElement } from 'react';

import { DictationSheet } from './DictationSheet';
import { IconButton } from '../../components/IconButton';
import type { ReminderDraft } from '../../domain/reminder';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';

interface DictationButtonProps {
  draft: ReminderDraft;
  onApply: (fields: Partial<ReminderDraft>) => void;
}

export function DictationButton({ draft, onApply }: DictationButtonProps): ReactElement {
  const { t } = useLocalizer();
  const { runWithPlus } = usePlusGate('voice');
  const [isOpen, setIsOpen] = useState(false);

  function applyFields(fields: Partial<ReminderDraft>): void {
    setIsOpen(false);
    onApply(fields);
  }

  return (
    <>
      <IconButton
        icon="mic-outline"
        size={26}
        label={t('phrase.dictation.open')}
        onPress={() => runWithPlus(() => setIsOpen(true))}
      />
      {isOpen && <DictationSheet draft={draft} onApply={applyFields} onClose={() => setIsOpen(false)} />}
    </>
  );
}
