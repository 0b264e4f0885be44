import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { openPdf } from '@/platform/pdf';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pdf = text => new TextEncoder().encode(`%PDF ${text}`);

test('a PDF reaches the share sheet as a file, and a later copy replaces it', async () => {
  await openPdf('DL-10001', pdf('on A4 sheets'));
  await openPdf('DL-10001', pdf('labels'));

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/DL-10001\.pdf$/);
  expect(options).toMatchObject({
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
  expect(await new File(uri).text()).toBe('%PDF labels');
});
