import { existsSync, readFileSync, rmSync } from 'node:fs';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { systemSharing } from './systemSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => {
  const fs = jest.requireActual('node:fs');
  const path = jest.requireActual('node:path');
  const os = jest.requireActual('node:os');
  return {
    fs: {
      dirs: { CacheDir: fs.mkdtempSync(path.join(os.tmpdir(), 'lanterm-cache-')) },
      exists: async file => fs.existsSync(file),
      unlink: async file => fs.rmSync(file, { recursive: true }),
      async writeFile(file, text, encoding) {
        fs.mkdirSync(path.dirname(file), { recursive: true });
        fs.writeFileSync(file, text, encoding);
      },
    },
  };
});

afterAll(() => rmSync(BlobUtil.fs.dirs.CacheDir, { recursive: true }));

async function share(name, text = '') {
  await systemSharing.shareFile({ name, mimeType: 'text/csv', text });
  return new URL(Share.open.mock.lastCall[0].url);
}

test('the share sheet gets the address of a file with the text, whatever its name', async () => {
  const url = await share('Küche #2, 100%.csv', 'ip,name\r\n');

  expect(readFileSync(url, 'utf8')).toBe('ip,name\r\n');
});

test('sharing a file removes the one before it', async () => {
  const first = await share('first.csv');

  await share('second.csv');

  expect(existsSync(first)).toBe(false);
});
