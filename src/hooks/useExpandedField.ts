import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The props that make a `FieldRow` expandable. */
export interface Expansion {
  isExpanded: boolean;
  onPress: () => void;
}

/** Keeps at most one field of a form expanded. The returned function gives the props for one field. */
export function useExpandedField<Field extends string>(): (field: Field) => Expansion {
  const [expandedField, setExpandedField] = useState<Field | null>(null);
  return (field) => ({
    isExpanded: field === expandedField,
    onPress() {
      Keyboard.dismiss();
      setExpandedField(field === expandedField ? null : field);
    },
  });
}
