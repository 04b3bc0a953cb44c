import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';

import { UiProvider } from '@/components/ui/ui-provider';
import { useShowToast } from '@/context/toast-context';

function Content({ message, tone }) {
  const showToast = useShowToast();
  useEffect(() => showToast(message, { tone }), [showToast, message, tone]);
  return <Text>Content</Text>;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['success', 0],
  ['error', 1],
])('after a touch on the screen, a toast of tone %s shows %d times', (tone, expectedCount) => {
  render(<Content message="Message" tone={tone} />, { wrapper: UiProvider });

  fireEvent(screen.getByText('Content'), 'touchStart');

  expect(screen.queryAllByText('Message')).toHaveLength(expectedCount);
});

test('a long message stays long enough to read', () => {
  const message = 'A sentence about a replaced edit. '.repeat(3).trim();
  render(<Content message={message} tone="info" />, { wrapper: UiProvider });

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.getByText(message)).toBeOnTheScreen();
});
