import { afterEach, expect, test, vi } from 'vitest';
import { createFileUploader } from './uploadFile';

function startUpload() {
  const request = {
    upload: {},
    open: vi.fn(),
    setRequestHeader: vi.fn(),
    send: vi.fn(),
    abort: () => request.onabort(),
  };
  vi.useFakeTimers();
  vi.stubGlobal('XMLHttpRequest', function () {
    return request;
  });
  const uploadFile = createFileUploader({ currentUser: null }, 'https://functions.test');
  const outcome = uploadFile('account.uploadDocument', { full: '' }, vi.fn()).catch(
    ({ code }) => code,
  );
  return { request, outcome };
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('an upload with no progress for a minute fails as unreachable', async () => {
  const { outcome } = startUpload();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(await outcome).toBe('unreachable');
});

test('an upload that keeps progressing has no total timeout', async () => {
  const { request, outcome } = startUpload();
  for (let loaded = 1; loaded <= 10; loaded += 1) {
    await vi.advanceTimersByTimeAsync(50_000);
    request.upload.onprogress({ loaded, total: 10 });
  }
  request.response = { result: { id: 'file' } };
  request.onload();
  expect(await outcome).toBe('file');
});
