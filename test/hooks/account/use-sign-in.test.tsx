import { act, waitFor } from '@testing-library/react-native';

import { useSignIn } from '@/hooks/account/use-sign-in';

import { renderAppHook } from '../../support/render-screen';

function renderSignIn() {
  return renderAppHook(useSignIn, { isSignedIn: false });
}

test('a known address signs in whatever its case and surrounding spaces', async () => {
  const { result, api, user, services } = await renderSignIn();
  api.createToken(user);

  act(() => result.current.submitEmail(` ${user.email.toUpperCase()} `));

  await waitFor(() => expect(services.session.store.getState()).toMatchObject({ user }));
});

test('an unknown address asks for confirmation before any passkey prompt', async () => {
  const { result, adapters } = await renderSignIn();

  act(() => result.current.submitEmail('typo@example.test'));

  await waitFor(() => expect(result.current.step).toBe('confirm'));
  expect(adapters.passkeys.create).not.toHaveBeenCalled();
});
