import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareCsv() {
  await sharing.shareFile({
    name: 'guests.csv',
    mimeType: 'text/csv',
    content: { data: 'नाम', encoding: 'utf8' },
  });
  return new File(shareAsync.mock.lastCall[0]);
}

test('saves a file and hands it to the share sheet', async () => {
  expect((await shareCsv()).textSync()).toBe('नाम');
});

test('removes the files that it saved', async () => {
  const file = await shareCsv();
  sharing.removeFiles();
  expect(file.exists).toBe(false);
});

test('reports a failed download as unreachable', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('No network'));
  const file = {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    content: { url: 'https://functions.test/files/1' },
  };
  await expect(sharing.shareFile(file)).rejects.toThrow('unreachable');
});
