import type { ExtractedValue } from './candidates';
import { extractCost, type ExtractedCost } from './extractCost';
import { extractCustomerNumber, extractProvider } from './extractParties';
import { extractStartDate } from './extractStartDate';
import { extractTerms, type ExtractedTerms } from './extractTerms';
import { splitLines, splitStatements } from './statements';
import type { LocalDate } from '../../localDate';

export const EXTRACTED_FIELDS = [
  'provider',
  'customerNumber',
  'startDate',
  'minTermMonths',
  'renewalMonths',
  'notice',
  'cost',
  'costPeriod',
  'currency',
] as const;

export type ExtractedField = (typeof EXTRACTED_FIELDS)[number];

export interface ExtractedFields extends ExtractedTerms, ExtractedCost {
  provider?: ExtractedValue<string>;
  customerNumber?: ExtractedValue<string>;
  startDate?: ExtractedValue<LocalDate>;
}

/** Reads the text of a German or English contract. A field that is missing, doubtful or contradicted is `undefined`. */
export function extractContractFields(documentText: string): ExtractedFields {
  const lines = splitLines(documentText);
  const statements = splitStatements(lines);
  return {
    provider: extractProvider(lines),
    customerNumber: extractCustomerNumber(statements),
    startDate: extractStartDate(statements),
    ...extractTerms(statements),
    ...extractCost(statements),
  };
}

export function listMissingFields(fields: ExtractedFields): ExtractedField[] {
  return EXTRACTED_FIELDS.filter((field) => !fields[field]);
}
