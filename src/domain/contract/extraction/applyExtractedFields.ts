import type { ExtractedField, ExtractedFields } from './extractContractFields';
import type { ContractDraft } from '../contractDraft';

/** Copies the `confirmedFields` into `draft`. The provider also names a contract that has no title yet. */
export function applyExtractedFields(
  draft: ContractDraft,
  fields: ExtractedFields,
  confirmedFields: readonly ExtractedField[],
): ContractDraft {
  const result = { ...draft };
  // The preselected period must not pass for the period of a cost that was read without one.
  if (confirmedFields.includes('cost')) result.costPeriod = null;
  for (const field of confirmedFields) {
    if (fields[field]) Object.assign(result, { [field]: fields[field].value });
  }
  return { ...result, title: result.title || result.provider };
}
