import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { ApiError } from '@/services/api/api-error';
import type { QueryState } from '@/types/query-state';

import { renderScreen } from '../../support/render-screen';

function renderState(state: Partial<QueryState<string>>) {
  const query = {
    data: undefined,
    error: null,
    fetchStatus: 'idle' as const,
    refetch: jest.fn(),
    ...state,
  };
  return renderScreen(<QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>);
}

afterEach(() => jest.useRealTimers());

test('keeps cached content after a failed refresh', async () => {
  await renderState({ data: 'Rondo', error: new ApiError(503, 'service_unavailable', '') });
  expect(screen.getByText('Rondo')).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t refresh.')).toBeOnTheScreen();
});

test('hides cached content after a refusal', async () => {
  await renderState({ data: 'Rondo', error: new ApiError(403, 'forbidden', '') });
  expect(screen.queryByText('Rondo')).toBeNull();
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('shows the offline state when nothing is cached', async () => {
  await renderState({ fetchStatus: 'paused' });
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('refetches on Retry after an error', async () => {
  const refetch = jest.fn();
  await renderState({ error: new Error('Failed'), refetch });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('offers Retry after 15 s, which replaces the stalled request', async () => {
  jest.useFakeTimers();
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('Rondo');
  function SlowScreen() {
    const query = useQuery<string>({ queryKey: ['slow'], queryFn });
    return <QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>;
  }
  await renderScreen(<SlowScreen />);

  await act(() => jest.advanceTimersByTimeAsync(14_000));
  expect(screen.queryByText('Retry')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Rondo')).toBeOnTheScreen();
});
