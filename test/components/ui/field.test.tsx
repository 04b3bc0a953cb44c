import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { ScrollToFieldContext } from '@/context/scroll-to-field-context';

import { pressButton } from '../../support/actions';
import { renderScreen } from '../../support/render-screen';

const scrollToField = jest.fn();

function TitleField({ error }: { error?: string }) {
  return (
    <ScrollToFieldContext value={scrollToField}>
      <TextField label="Title" error={error} />
    </ScrollToFieldContext>
  );
}

beforeEach(() => scrollToField.mockClear());

test('scrolls into view once when it becomes invalid', async () => {
  await renderAsync(<TitleField />);

  await screen.rerenderAsync(<TitleField error="Too long by 1 character" />);
  await screen.rerenderAsync(<TitleField error="Too long by 2 characters" />);

  expect(scrollToField).toHaveBeenCalledTimes(1);
});

test.each([
  ['an invalid', 'Enter a title', 1],
  ['a valid', undefined, 0],
])('focusing %s field with error %s scrolls %d times', async (_validity, error, expectedCount) => {
  await renderAsync(<TitleField error={error} />);
  scrollToField.mockClear();

  // fireEvent does not bubble past the input's own handler, as a native focus event does.
  fireEvent(screen.getByText('Title'), 'focus');

  expect(scrollToField).toHaveBeenCalledTimes(expectedCount);
});

const formProps = {
  title: 'Rename',
  footer: <Button label="Save" onPress={jest.fn()} />,
  children: <TitleField error="Enter a title" />,
};

test.each([
  ['Screen', <Screen key="screen" {...formProps} />],
  ['Sheet', <Sheet key="sheet" isOpen onClose={jest.fn()} {...formProps} />],
])('a footer button of a %s scrolls to an unchanged error', async (_container, form) => {
  await renderScreen(form);
  scrollToField.mockClear();

  await pressButton('Save');

  expect(scrollToField).toHaveBeenCalledTimes(1);
});
