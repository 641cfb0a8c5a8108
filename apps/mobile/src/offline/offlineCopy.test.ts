import { File, Paths } from 'expo-file-system';
import { textFiles } from '../device/textFiles';
import { setServices } from '../services';
import { MAX_CACHE_BYTES, readOffline, removeUserFiles, writeOffline } from './offlineCopy';

const QUEUE = { owner: 'asha', tier: 'durable', key: 'queue' };
const QUEUE_FILE_NAME = 'asha.durable.queue.json';

const getFile = (name) => new File(Paths.document, 'offline', name);

beforeEach(() => {
  setServices({ textFiles, clock: Date });
  removeUserFiles(null);
});

test('reads the latest value written', () => {
  writeOffline(QUEUE, ['first']);
  writeOffline(QUEUE, ['second']);
  expect(readOffline(QUEUE).value).toEqual(['second']);
});

test('drops a damaged file', () => {
  textFiles.write(QUEUE_FILE_NAME, '{"version":1,"val');
  expect(readOffline(QUEUE)).toBeNull();
  expect(textFiles.list()).toEqual([]);
});

test('ignores a half-written temporary file', () => {
  writeOffline(QUEUE, ['message']);
  getFile(`${QUEUE_FILE_NAME}.tmp`).write('{"vers');
  expect(readOffline(QUEUE).value).toEqual(['message']);
});

test('recovers from a move that deleted its target and stopped', () => {
  writeOffline(QUEUE, ['message']);
  getFile(QUEUE_FILE_NAME).moveSync(getFile(`${QUEUE_FILE_NAME}.tmp`));
  expect(readOffline(QUEUE).value).toEqual(['message']);
});

test("removes one user's files when another signs in", () => {
  writeOffline(QUEUE, ['message']);
  removeUserFiles('bikash');
  expect(textFiles.list()).toEqual([]);
});

describe('when more than the size limit is cached', () => {
  beforeEach(() => {
    writeOffline(QUEUE, ['message']);
    for (let index = 0; index < 60; index += 1) {
      writeOffline({ owner: 'asha', tier: 'cache', key: `page ${index}` }, 'x'.repeat(100_000));
    }
  });

  test('the files stay within the limit', () => {
    const totalBytes = textFiles.list().reduce((sum, file) => sum + file.sizeBytes, 0);
    expect(totalBytes).toBeLessThan(MAX_CACHE_BYTES);
  });

  test('an older durable file is kept', () => {
    expect(readOffline(QUEUE).value).toEqual(['message']);
  });
});
