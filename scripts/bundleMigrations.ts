// Writes the numbered SQL migrations into one JSON array, which Metro and Jest import without a loader.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const migrationsDirectory = path.resolve('src/db/migrations');
const scripts = readdirSync(migrationsDirectory)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(path.join(migrationsDirectory, fileName), 'utf8'));

writeFileSync(path.join(migrationsDirectory, 'bundle.json'), `${JSON.stringify(scripts, null, 2)}\n`);
