import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, context, type BuildOptions } from 'esbuild';
import backendPackage from '../backend/package.json' with { type: 'json' };
import lockfile from '../package-lock.json' with { type: 'json' };
import { ROOT_DIRECTORY } from './paths';

/** The SDKs, and packages that load on first use. Inlining all others shortens a cold start. */
const EXTERNAL_PACKAGES = Object.keys(backendPackage.dependencies).filter((name) =>
  /^(firebase-|pdfkit$|i18next$|@expo-google-fonts\/)/.test(name),
);

/** Node parses this JSON file several times faster than the same data inlined as a literal. */
const PHONE_METADATA = 'libphonenumber-js/max/metadata';

function getBuildOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES, PHONE_METADATA],
    // `createRequire` takes a path as well as a URL.
    define: { 'import.meta.url': '__filename' },
  };
}

/** Writes a directory that installs and deploys by itself. Returns the bundled source paths. */
export async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
): Promise<string[]> {
  const { metafile } = await build({
    ...getBuildOptions(entryPath, outputDirectory),
    metafile: true,
    // Names and short lines are kept for the stack frames in logs.
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 100,
  });

  const lockedPackages = lockfile.packages as Record<string, { version?: string }>;
  const manifest = {
    name: 'goreto-functions',
    private: true,
    type: 'commonjs',
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      [...EXTERNAL_PACKAGES, 'libphonenumber-js'].map((name) => [
        name,
        lockedPackages[`node_modules/${name}`]?.version,
      ]),
    ),
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return Object.keys(metafile.inputs);
}

/** Rebuilds the bundle on every change. Returns a function that stops watching. */
export async function watchFunctions(
  entryPath: string,
  outputDirectory: string,
): Promise<() => Promise<void>> {
  const watcher = await context({
    ...getBuildOptions(entryPath, outputDirectory),
    logLevel: 'error',
  });
  await watcher.watch();
  return watcher.dispose;
}
