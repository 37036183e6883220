import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// Metro cannot import .sql files, so the generated migrations are collected into one JSON module.
const MIGRATIONS_DIRECTORY = 'src/storage/migrations';

const migrationScripts = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));

writeFileSync(join(MIGRATIONS_DIRECTORY, 'scripts.json'), `${JSON.stringify(migrationScripts, null, 2)}\n`);
