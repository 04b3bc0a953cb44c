import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ConnectionAnnouncer } from '@/components/ui/connection-notice';

test('announces the loss of the connection once', () => {
  render(<ConnectionAnnouncer />);

  act(() => onlineManager.setOnline(false));

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Offline. Showing what’s saved on this phone.'],
  ]);
});
