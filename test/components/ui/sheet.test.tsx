import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { UiProvider } from '@/components/ui/ui-provider';
import { DURATION_MS } from '@/constants/theme';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a sheet stays mounted when one that opened before it finishes closing', async () => {
  const handleRef = jest.fn();
  const renderSheets = (openTitle: string) => (
    <>
      <Sheet title="First" isOpen={openTitle === 'First'} onClose={jest.fn()} />
      <Sheet title="Second" isOpen={openTitle === 'Second'} onClose={jest.fn()}>
        <TextInput ref={handleRef} />
      </Sheet>
    </>
  );
  render(renderSheets('First'), { wrapper: UiProvider });
  screen.rerender(renderSheets('Second'));
  await act(() => jest.advanceTimersByTimeAsync(DURATION_MS.slow));

  expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
  expect(handleRef).toHaveBeenCalledTimes(1);
});

test('a SheetFooter uses the current state of the content', async () => {
  const onSave = jest.fn();
  function NameForm() {
    const [name, setName] = useState('');
    return (
      <>
        <TextInput aria-label="Name" value={name} onChangeText={setName} />
        <SheetFooter>
          <Button label="Save" onPress={() => onSave(name)} />
        </SheetFooter>
      </>
    );
  }
  render(
    <Sheet title="Rename" isOpen onClose={jest.fn()}>
      <NameForm />
    </Sheet>,
    { wrapper: UiProvider },
  );
  await act(() => jest.advanceTimersByTimeAsync(DURATION_MS.slow));

  fireEvent.changeText(screen.getByLabelText('Name'), 'Rondo');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSave).toHaveBeenCalledWith('Rondo');
});

test('the back button closes an open sheet instead of the screen', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet title="Share" isOpen onClose={onClose} />, { wrapper: UiProvider });
  await act(() => jest.advanceTimersByTimeAsync(DURATION_MS.slow));

  const [, handleBackPress] = addListener.mock.lastCall!;
  expect(handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
