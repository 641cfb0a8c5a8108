import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions } from './bundleFunctions';
import { exportExpoApp } from './expo';
import { exportNextSite } from './next';
import { resolveFromRoot } from './paths';

function assertNoDevSources(bundleName: string, sourcePaths: string[]): void {
  if (!sourcePaths.some((sourcePath) => sourcePath.includes('packages/core/'))) {
    throw new Error(
      `The source list of ${bundleName} lacks packages/core, so it cannot be checked`,
    );
  }
  const devPaths = sourcePaths.filter(
    (sourcePath) =>
      /(^|\/)(dev|test|bench)\//.test(sourcePath) && !sourcePath.includes('node_modules/'),
  );
  if (devPaths.length > 0) throw new Error(`${bundleName} contains ${devPaths.join(', ')}`);
  console.log(`Built ${bundleName} from ${sourcePaths.length} modules, none from dev/.`);
}

interface SourceMap {
  sources: string[];
  /** An index map nests other maps. */
  sections?: { map: SourceMap }[];
}

function listSources({ sources, sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => listSources(map))];
}

/** Returns the sources that the directory's source maps list, and deletes the maps. */
async function extractSourcePaths(directory: string): Promise<string[]> {
  const mapNames = (await readdir(directory, { recursive: true })).filter((name) =>
    name.endsWith('.map'),
  );
  const sourcePaths = new Set<string>();
  for (const mapName of mapNames) {
    const mapPath = path.join(directory, mapName);
    const sources = listSources(JSON.parse(await readFile(mapPath, 'utf8')) as SourceMap);
    for (const source of sources) sourcePaths.add(source.replace(resolveFromRoot(), ''));
    await rm(mapPath);
  }
  return [...sourcePaths];
}

assertNoDevSources(
  'backend/dist',
  await bundleFunctions('backend/index.cts', resolveFromRoot('backend/dist')),
);

await exportExpoApp('apps/mobile', 'dist', ['-p', 'android', '-p', 'ios', '--source-maps']);
assertNoDevSources(
  'apps/mobile/dist',
  await extractSourcePaths(resolveFromRoot('apps/mobile/dist')),
);

assertNoDevSources('apps/admin/out', await extractSourcePaths(await exportNextSite('apps/admin')));
