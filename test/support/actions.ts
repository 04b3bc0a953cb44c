import { act, fireEvent, screen } from '@testing-library/react-native';

async function pressElement(element) {
  await act(async () => fireEvent.press(element));
}

export async function pressButton(name: string | RegExp, role = 'button') {
  await pressElement(await screen.findByRole(role, { name }));
}

export async function pressLabel(label: string | RegExp) {
  await pressElement(await screen.findByLabelText(label));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
