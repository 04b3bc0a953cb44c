import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/components/ui/error-boundary';

afterEach(() => jest.restoreAllMocks());

test('recovers from a render error on "Start again"', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Home</Text>;
  }
  render(
    <ErrorBoundary onError={jest.fn()}>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(await screen.findByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
