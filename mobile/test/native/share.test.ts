import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareFile } from '@/platform/share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pdf = text => ({
  name: 'DL-10001.pdf',
  mimeType: 'application/pdf',
  content: new TextEncoder().encode(`%PDF ${text}`),
});

test('a PDF reaches the share sheet as a file, and a later copy replaces it', async () => {
  await shareFile(pdf('on A4 sheets'));
  await shareFile(pdf('labels'));

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/DL-10001\.pdf$/);
  expect(options).toMatchObject({
    mimeType: 'application/pdf',
  });
  expect(await new File(uri).text()).toBe('%PDF labels');
});
