import type { ReactElement } from 'react';

import { DictationConfirmation } from './DictationConfirmation';
import { DictationFailureNotice } from './DictationFailureNotice';
import { ListeningIndicator } from './ListeningIndicator';
import { useDictation } from './useDictation';
import { Sheet } from '../../components/Sheet';
import type { ReminderDraft } from '../../domain/reminder';
import { useLocalizer } from '../../hooks/useLocalizer';

interface DictationSheetProps {
  draft: ReminderDraft;
  onApply: (fields: Partial<ReminderDraft>) => void;
  onClose: () => void;
}

export function DictationSheet({ draft, onApply, onClose }: DictationSheetProps): ReactElement {
  const { t } = useLocalizer();
  const { state, finishDictation, restartDictation } = useDictation();

  function renderState(): ReactElement {
    switch (state.status) {
      case 'starting':
        return <ListeningIndicator isListening={false} transcript="" onStop={onClose} />;
      case 'listening':
        return <ListeningIndicator isListening transcript={state.transcript} onStop={finishDictation} />;
      case 'heard':
        return (
          <DictationConfirmation
            draft={draft}
            transcript={state.transcript}
            onApply={onApply}
            onRetry={restartDictation}
          />
        );
      default:
        return <DictationFailureNotice failure={state.status} onRetry={restartDictation} onClose={onClose} />;
    }
  }

  return (
    <Sheet title={t('phrase.dictation.title')} onClose={onClose}>
      {renderState()}
    </Sheet>
  );
}
