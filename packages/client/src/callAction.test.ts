import { initializeApp } from 'firebase/app';
import { expect, test, vi } from 'vitest';
import { startHttpServer } from '../../../test/support/startHttpServer';
import { createActionCaller } from './callAction';

const app = initializeApp({ projectId: 'demo-call-action' }, 'callAction');
const dropConnection = (request) => request.socket.destroy();

async function setUp() {
  const auth = { app, currentUser: { uid: 'asha' } };
  const handleRequest = vi.fn((_request, response) => response.json({ result: 'done' }));
  const callAction = createActionCaller(auth, await startHttpServer(handleRequest));
  return { auth, handleRequest, callAction };
}

test('retries after a dropped connection', async () => {
  const { handleRequest, callAction } = await setUp();
  handleRequest.mockImplementationOnce(dropConnection);
  expect(await callAction('bookings.confirm', {})).toBe('done');
});

test('gives up after three attempts', async () => {
  const { handleRequest, callAction } = await setUp();
  handleRequest.mockImplementation(dropConnection);
  await expect(callAction('bookings.confirm', {})).rejects.toThrow('unreachable');
  expect(handleRequest).toHaveBeenCalledTimes(3);
});

test('does not retry an error that the server reports', async () => {
  const { handleRequest, callAction } = await setUp();
  handleRequest.mockImplementation((_request, response) =>
    response.status(500).json({ error: { status: 'INTERNAL', details: { code: 'internal' } } }),
  );
  await expect(callAction('bookings.confirm', {})).rejects.toThrow('internal');
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('does not request a second sign-in code', async () => {
  const { handleRequest, callAction } = await setUp();
  handleRequest.mockImplementationOnce(dropConnection);
  await expect(callAction('account.sendCode', {})).rejects.toThrow('unreachable');
});

test('does not retry after another user has signed in', async () => {
  const { auth, handleRequest, callAction } = await setUp();
  handleRequest.mockImplementationOnce((request) => {
    auth.currentUser = { uid: 'bikash' };
    dropConnection(request);
  });
  await expect(callAction('account.requestDeletion', {})).rejects.toThrow('unreachable');
});
