import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { COLLECTION_NAMES } from '@goreto/core';
import { Timestamp } from 'firebase-admin/firestore';
import { resolveFromRoot } from '../../scripts/paths';

const SAMPLE_DIRECTORY = resolveFromRoot('test/storedData/releases');

// `this[key]` is the value before its own `toJSON` has run.
function encodeField(key, value) {
  if (this[key] instanceof Timestamp) return { $timestamp: this[key].toMillis() };
  return Buffer.isBuffer(this[key]) ? { $bytes: this[key].toString('base64') } : value;
}

function decodeField(_key, value) {
  if (value?.$timestamp) return Timestamp.fromMillis(value.$timestamp);
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

export function loadSamples() {
  return readdirSync(SAMPLE_DIRECTORY).map((fileName) =>
    JSON.parse(readFileSync(`${SAMPLE_DIRECTORY}/${fileName}`, 'utf8'), decodeField),
  );
}

/** Fails when the release has a sample already, because a released sample never changes. */
export async function saveSample(version, stack, page) {
  const records = {};
  for (const name of COLLECTION_NAMES) {
    for (const document of (await stack.context.db.collection(name).get()).docs)
      records[document.ref.path] = document.data();
  }
  const offlineFiles = await page.evaluate(() =>
    Object.fromEntries(Object.entries(localStorage).filter(([key]) => key.startsWith('file:'))),
  );
  const sample = { version, savedAt: stack.context.clock.now(), records, offlineFiles };
  writeFileSync(`${SAMPLE_DIRECTORY}/${version}.json`, JSON.stringify(sample, encodeField), {
    flag: 'wx',
  });
}

export async function restoreRecords(stack, { records }) {
  await stack.resetData('empty');
  const batch = stack.context.db.batch();
  for (const [path, record] of Object.entries(records))
    batch.set(stack.context.db.doc(path), record);
  await batch.commit();
}

export async function restoreOfflineFiles(app, { offlineFiles }) {
  // A page of the same origin on which the app does not run, so that nothing rewrites the files.
  await app.openPath('metadata.json');
  await app.page.evaluate((files) => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('file:')) localStorage.removeItem(key);
    Object.assign(localStorage, files);
  }, offlineFiles);
}
