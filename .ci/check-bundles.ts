import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const [exportFolder = ''] = process.argv.slice(2);
const readJson = (path: string) => JSON.parse(readFileSync(join(exportFolder, path), 'utf8'));

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { sources }: { sources: string[] } = readJson(`${fileMetadata[platform].bundle}.map`);
  const ours = sources.filter((source) => !source.includes('node_modules/'));
  assert.ok(
    ours.some((source) => source.endsWith('app/App.tsx')),
    `The ${platform} source map does not list the app`,
  );
  assert.deepEqual(
    ours.filter((source) => /(^|\/)(dev|test|e2e|bench|server)\/|\.test\./.test(source)),
    [],
    `The ${platform} bundle holds files that must not ship`,
  );
  console.log(`${platform}: ${ours.length} of our files, none from dev/ or test/`);
}
