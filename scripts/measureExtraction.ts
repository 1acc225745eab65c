// Usage: npx tsx scripts/measureExtraction.ts
import { DEVELOPMENT_DOCUMENTS } from '../test/contractDocuments/developmentDocuments';
import { FIRST_HELD_OUT_DOCUMENTS } from '../test/contractDocuments/firstHeldOutDocuments';
import { scoreDocuments } from '../test/contractDocuments/labelledDocument';
import { SECOND_HELD_OUT_DOCUMENTS } from '../test/contractDocuments/secondHeldOutDocuments';

const DOCUMENT_SETS = {
  development: DEVELOPMENT_DOCUMENTS,
  firstHeldOut: FIRST_HELD_OUT_DOCUMENTS,
  secondHeldOut: SECOND_HELD_OUT_DOCUMENTS,
};

for (const [name, documents] of Object.entries(DOCUMENT_SETS)) {
  const scores = scoreDocuments(documents);
  const counts = { right: 0, empty: 0, wrong: 0, absent: 0 };
  for (const { outcome } of scores) counts[outcome] += 1;
  console.log(`${name}: ${documents.length} documents`, counts);
  console.table(scores.filter(({ outcome }) => outcome === 'empty' || outcome === 'wrong'));
}
