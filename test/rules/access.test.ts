import { COLLECTION_NAMES } from '@goreto/core';
import {
  collection,
  deleteDoc,
  doc,
  documentId,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { ACCESS_TABLE } from './accessTable';
import { createRulesEnvironment, isAllowed } from './environment';

const { databases, clearData, seedDocument } = await createRulesEnvironment();

const OPERATIONS = {
  get: (db, row) => getDoc(doc(db, row.collection, row.id)),
  list: (db, row) =>
    getDocs(query(collection(db, row.collection), where(documentId(), '==', row.id))),
  create: (db, row) => setDoc(doc(db, row.collection, row.id), row.data),
  update: (db, row) => setDoc(doc(db, row.collection, row.id), row.data),
  delete: (db, row) => deleteDoc(doc(db, row.collection, row.id)),
};

async function listAllowedCallers(row, operation) {
  async function resetDocument() {
    await (operation === 'create'
      ? clearData()
      : seedDocument(`${row.collection}/${row.id}`, row.data));
    for (const [path, data] of Object.entries(row.requires ?? {})) await seedDocument(path, data);
  }
  const allowedCallers = [];
  await resetDocument();
  for (const [caller, db] of Object.entries(databases)) {
    if (!(await isAllowed(OPERATIONS[operation](db, row)))) continue;
    allowedCallers.push(caller);
    await resetDocument();
  }
  return allowedCallers;
}

test('the access table covers every collection', () => {
  expect(new Set(ACCESS_TABLE.map((row) => row.collection))).toEqual(new Set(COLLECTION_NAMES));
});

describe.each(ACCESS_TABLE)('$collection $id', (row) => {
  test.each(Object.keys(OPERATIONS))('%s', async (operation) => {
    const expectedCallers = row[['get', 'list'].includes(operation) ? 'read' : operation] ?? [];
    expect(await listAllowedCallers(row, operation)).toEqual(expectedCallers);
  });
});

const privateRows = ACCESS_TABLE.filter((row) => !row.read?.includes('otherTraveller'));

test.each(privateRows)('a stranger cannot scan $collection', async (row) => {
  expect(await isAllowed(getDocs(collection(databases.otherTraveller, row.collection)))).toBe(
    false,
  );
});
