import { ENGLISH_DOCUMENTS } from './englishDocuments';
import { GERMAN_DOCUMENTS } from './germanDocuments';

/** The documents that the extractor was developed against. */
export const DEVELOPMENT_DOCUMENTS = [...GERMAN_DOCUMENTS, ...ENGLISH_DOCUMENTS];
