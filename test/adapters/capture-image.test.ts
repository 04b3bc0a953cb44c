import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureImage } from '@/adapters/capture-image';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each(['/tmp/image.png', 'file:///tmp/image.png'])(
  'resolves to a file URI when the library returns %s',
  async (location) => {
    jest.mocked(captureRef).mockResolvedValue(location);
    await expect(captureImage({} as View)).resolves.toBe('file:///tmp/image.png');
  },
);

test('captures with the iOS method that supports a view taller than the screen', async () => {
  jest.mocked(captureRef).mockResolvedValue('/tmp/image.png');
  await captureImage({} as View);
  expect(jest.mocked(captureRef).mock.lastCall?.[1]).toMatchObject({ useRenderInContext: true });
});
