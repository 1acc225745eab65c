import { CLAUSE_DOCUMENTS } from './clauseDocuments';
import { ENGLISH_DOCUMENTS } from './englishDocuments';
import { GERMAN_DOCUMENTS } from './germanDocuments';
import { MIXED_DOCUMENTS } from './mixedDocuments';

/** The documents that the extractor is tuned on. */
export const DEVELOPMENT_DOCUMENTS = [
  ...GERMAN_DOCUMENTS,
  ...ENGLISH_DOCUMENTS,
  ...MIXED_DOCUMENTS,
  ...CLAUSE_DOCUMENTS,
];
