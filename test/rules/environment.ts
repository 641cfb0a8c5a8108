import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { recordIndexUsage } from '../support/indexUsage';

/** Each caller's user id, with its role claim. */
const ROLES_BY_CALLER = {
  traveller: 'traveller',
  otherTraveller: 'traveller',
  operator: 'operator',
  otherOperator: 'operator',
  admin: 'admin',
};

export async function createRulesEnvironment() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(-12)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  afterAll(async () => {
    await recordIndexUsage(environment.projectId);
    await environment.cleanup();
  });

  const databases = { signedOut: environment.unauthenticatedContext().firestore() };
  for (const [userId, role] of Object.entries(ROLES_BY_CALLER)) {
    databases[userId] = environment.authenticatedContext(userId, { role }).firestore();
  }
  return {
    databases,
    clearData: () => environment.clearFirestore(),
    seedDocument: (path, data) =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(context.firestore(), path), data),
      ),
  };
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}
