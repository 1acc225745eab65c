import type { ContractDraft } from '../../src/domain/contract/contractDraft';
import {
  EXTRACTED_FIELDS,
  extractContractFields,
  type ExtractedField,
} from '../../src/domain/contract/extraction/extractContractFields';
import { isDeepEqual } from '../../src/domain/difference';

/** An invented, model-labelled document. A field that the text does not state is absent from `expected`. */
export interface LabelledDocument {
  name: string;
  text: string;
  expected: Partial<Pick<ContractDraft, ExtractedField>>;
}

export interface FieldScore {
  documentName: string;
  field: ExtractedField;
  /** `absent` is a field that the text does not state and that stayed empty. */
  outcome: 'right' | 'empty' | 'wrong' | 'absent';
  actual: unknown;
}

function getOutcome(actual: unknown, expected: unknown): FieldScore['outcome'] {
  if (actual === undefined) return expected === undefined ? 'absent' : 'empty';
  return isDeepEqual(actual, expected) ? 'right' : 'wrong';
}

export function scoreDocuments(documents: readonly LabelledDocument[]): FieldScore[] {
  return documents.flatMap(({ name, text, expected }) => {
    const fields = extractContractFields(text);
    return EXTRACTED_FIELDS.map((field) => {
      const actual = fields[field]?.value;
      return { documentName: name, field, outcome: getOutcome(actual, expected[field]), actual };
    });
  });
}
