import {shareSheet} from '../tests/mocks/share';
import {fileSharing} from './fileSharing';

const FILE = {fileName: 'words.csv', mimeType: 'text/csv', text: 'fox,noun'};

it('shares the file under its name and MIME type', async () => {
  await fileSharing.shareTextFile(FILE);

  expect(shareSheet.files).toEqual([FILE]);
});

it.each(['crème brûlée', '“quoted” 日本語 🦊', '\uFEFFword'])(
  'encodes %j as UTF-8',
  async text => {
    await fileSharing.shareTextFile({...FILE, text});

    expect(shareSheet.files[0].text).toBe(text);
  },
);

it('resolves when the user cancels', async () => {
  shareSheet.outcome = 'cancelled';

  await expect(fileSharing.shareTextFile(FILE)).resolves.toBeUndefined();
});

it('rejects when the share sheet fails', async () => {
  shareSheet.outcome = 'failed';

  await expect(fileSharing.shareTextFile(FILE)).rejects.toThrow(
    'activityError',
  );
});
