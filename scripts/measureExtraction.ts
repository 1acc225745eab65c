// Usage: npx tsx scripts/measureExtraction.ts
import { DEVELOPMENT_DOCUMENTS } from '../test/contractDocuments/developmentDocuments';
import { HELD_OUT_DOCUMENTS } from '../test/contractDocuments/heldOutDocuments';
import { scoreDocuments } from '../test/contractDocuments/labelledDocument';

const DOCUMENT_SETS = {
  development: DEVELOPMENT_DOCUMENTS,
  heldOut: HELD_OUT_DOCUMENTS,
};

for (const [name, documents] of Object.entries(DOCUMENT_SETS)) {
  const scores = scoreDocuments(documents);
  const counts = { right: 0, empty: 0, wrong: 0, absent: 0 };
  for (const { outcome } of scores) counts[outcome] += 1;
  console.log(`${name}: ${documents.length} documents`, counts);
  console.table(scores.filter(({ outcome }) => outcome === 'empty' || outcome === 'wrong'));
}
