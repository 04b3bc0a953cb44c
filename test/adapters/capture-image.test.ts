import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureImage } from '@/adapters/capture-image';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each(['/tmp/image.png', 'file:///tmp/image.png'])(
  'resolves to a file URI when the library answers %s',
  async (location) => {
    jest.mocked(captureRef).mockResolvedValue(location);
    await expect(captureImage({} as View)).resolves.toBe('file:///tmp/image.png');
  },
);
