import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import { printToFile } from '@/adapters/print-to-file';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'a.pdf' })) }));

test.each([
  ['US', 'US Letter', { width: 612, height: 792 }],
  ['CA', 'US Letter', { width: 612, height: 792 }],
  ['GB', 'A4', { width: 595, height: 842 }],
  [null, 'A4', { width: 595, height: 842 }],
])('region %s prints on %s', async (regionCode, _paperName, expectedSize) => {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }] as never);

  await printToFile('<p>Plan</p>');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(expectedSize));
});
