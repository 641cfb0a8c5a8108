import { appendFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { getUrls, PROJECT_ID } from '../../dev/stack/addresses';
import { readStackConfig } from '../../dev/stack/environment';
import declared from '../../firestore.indexes.json' with { type: 'json' };
import { fetchFromEmulator } from './fetchFromEmulator';

// The emulator runs any query, but it reports the composite indexes that production would need.

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

function describeIndex(collection: string | undefined, fields: IndexField[]) {
  const fieldNames = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath}:${order ?? arrayConfig}`);
  return [collection, ...fieldNames].join(' ');
}

function getUsagePath() {
  return path.join(readStackConfig().directory, 'index-usage.txt');
}

export async function recordIndexUsage(projectId: string) {
  const { firestore } = getUrls(readStackConfig().basePort);
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetchFromEmulator(
    `${firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  const { reports = [] } = await response.json();
  const lines = reports.map(
    ({ index }: { index: { name: string; fields: IndexField[] } }) =>
      `${describeIndex(/collectionGroups\/([^/]+)/.exec(index.name)?.[1], index.fields)}\n`,
  );
  await appendFile(getUsagePath(), lines.join(''));
}

export async function assertIndexesDeclared({ allowsEmptyReport = false }) {
  await recordIndexUsage(PROJECT_ID);
  const usedIndexes = new Set((await readFile(getUsagePath(), 'utf8')).split('\n').filter(Boolean));
  if (usedIndexes.size === 0 && !allowsEmptyReport)
    throw new Error('The emulator reported no index usage');
  const declaredIndexes = declared.indexes.map((index) =>
    describeIndex(index.collectionGroup, index.fields),
  );
  const missingIndexes = [...usedIndexes].filter((index) => !declaredIndexes.includes(index));
  if (missingIndexes.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks:\n${missingIndexes.map((index) => `missing ${index}`).join('\n')}\n`,
    );
  }
  console.log(`All ${usedIndexes.size} composite indexes that the tests used are declared.`);
}
