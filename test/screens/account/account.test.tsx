import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../fakes/fake-api';
import { createResponse, respondWithList, respondWithProblem } from '../../fakes/route';
import { pressButton, typeText } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { renderApp } from '../../support/render-app';

async function submitEmail(email: string) {
  await typeText('E-mail address', email);
  await pressButton('Continue with a passkey');
}

async function renderSignIn() {
  const api = createFakeApi();
  api.state.users.push(buildUser({ email: 'casey@example.test' }));
  return renderApp({ api, isSignedIn: false });
}

describe('sign-in', () => {
  test('accepts a known address with capitals and spaces', async () => {
    await renderSignIn();
    await submitEmail(' Casey@Example.test ');
    expect(await screen.findByText('Create your first team')).toBeOnTheScreen();
  });

  test('refuses a malformed address without a request', async () => {
    const { api } = await renderSignIn();
    await submitEmail('casey@example');
    expect(await screen.findByText('Enter an address like name@example.com')).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  test('lets the user correct an unknown address before any account exists', async () => {
    const { adapters } = await renderSignIn();
    await submitEmail('casy@example.test');
    await pressButton('Change the address');
    expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('casy@example.test');
    expect(adapters.passkeys.create).not.toHaveBeenCalled();
  });

  test.each([
    ['cancelled', /prompt was closed/],
    ['unsupported', /can’t use passkeys/],
    ['not_found', /no passkey for that address/],
  ] as const)('explains a %s passkey and keeps the address', async (failure, message) => {
    const { adapters } = await renderSignIn();
    jest.mocked(adapters.passkeys.get).mockResolvedValue({ failure });
    await submitEmail('casey@example.test');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('casey@example.test');
  });

  test('ignores the Go key while a passkey prompt is open', async () => {
    const { api, adapters } = await renderSignIn();
    jest.mocked(adapters.passkeys.get).mockReturnValue(new Promise(() => {}));
    await submitEmail('casey@example.test');
    await screen.findByRole('button', { name: 'Continue with a passkey', busy: true });

    await act(async () => fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing'));

    expect(api.listRequests('POST /auth/passkey/options')).toHaveLength(1);
  });

  test('keeps the name and role when the registration has expired', async () => {
    const { api } = await renderSignIn();
    api.overrideRoute('POST /auth/passkey/register', () =>
      respondWithProblem(400, 'challenge_invalid'),
    );
    await submitEmail('pat@example.test');
    await pressButton('Create an account');
    fireEvent.press(await screen.findByRole('radio', { name: /^Player/ }));
    await typeText('Your name', 'Pat');
    await pressButton('Create my passkey');

    expect(await screen.findByText(/sign-in expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Pat');
    expect(screen.getByRole('radio', { name: /^Player/ })).toBeChecked();
  });

  test('offers the address of a session that the server ended', async () => {
    const api = createFakeApi();
    api.overrideRoute('GET /me', () => respondWithProblem(401, 'unauthenticated'));
    const { user } = await renderApp({ api });
    expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(user.email);
  });
});

describe('Profile', () => {
  async function renderProfile() {
    const app = await renderApp();
    await pressButton(/^Profile/);
    return app;
  }

  test('shows an edited name', async () => {
    await renderProfile();
    await pressButton('Edit profile');
    await typeText('Your name', '  Casey Morgan ');
    await pressButton('Save');
    expect(await screen.findByText('Casey Morgan')).toBeOnTheScreen();
  });

  test('asks before closing the sheet on an edited name', async () => {
    await renderProfile();
    await pressButton('Edit profile');
    await typeText('Your name', 'Casey Morgan');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Casey Morgan');
  });

  test('offers to remove a passkey only once there is a second', async () => {
    const { api } = await renderProfile();
    const passkeys = [{ id: 'a', name: 'Phone', createdAt: '2026-09-01T09:00:00Z' }];
    api.overrideRoute('GET /me/passkeys', () => respondWithList(passkeys));
    api.overrideRoute('POST /me/passkeys/options', () =>
      createResponse(200, { challengeId: 'c', options: {} }),
    );
    api.overrideRoute('POST /me/passkeys', () => {
      passkeys.push({ ...passkeys[0]!, id: 'b', name: 'Tablet' });
      return createResponse(201, passkeys[1]);
    });
    await pressButton(/^Passkeys/);
    await screen.findByText('Phone');
    expect(screen.queryByLabelText('Remove passkey: Phone')).toBeNull();

    await pressButton('Add a passkey');
    expect(await screen.findByLabelText('Remove passkey: Phone')).toBeOnTheScreen();
  });

  test('does not delete the account without the confirmation word', async () => {
    const { api } = await renderProfile();
    await pressButton('Delete account');
    await typeText('Type DELETE to confirm', 'yes');
    await pressButton('Delete my account');
    expect(await screen.findByText('That isn’t the word DELETE')).toBeOnTheScreen();
    expect(api.listRequests('DELETE /me')).toEqual([]);
  });
});
