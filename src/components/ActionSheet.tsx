import type { ReactElement } from 'react';

import { FieldRow, type FieldRowProps } from './FieldRow';
import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = Pick<FieldRowProps, 'icon' | 'label' | 'hint' | 'badge' | 'isDestructive'> & {
  onPress: () => void;
  /** For an action that replaces this sheet with another. */
  keepsSheetOpen?: boolean;
};

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: readonly SheetAction[];
}

/** Closes before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions.map(({ onPress, keepsSheetOpen, ...rowProps }, index) => (
        <FieldRow
          key={index}
          {...rowProps}
          hasSeparator={index < actions.length - 1}
          onPress={() => {
            if (!keepsSheetOpen) onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
