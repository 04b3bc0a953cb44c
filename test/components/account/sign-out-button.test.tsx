import { act, fireEvent, screen } from '@testing-library/react-native';

import { SignOutButton } from '@/components/account/sign-out-button';

import { renderScreen } from '../../support/render-screen';

test('warns of unsynced work before signing out', async () => {
  const { services } = await renderScreen(<SignOutButton />);
  services.session.registerServices({
    startService: async () => {},
    stopService: () => {},
    countUnsyncedChanges: () => 2,
  });

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Sign out' })));

  expect(screen.getByText('2 changes haven’t synced')).toBeOnTheScreen();
  expect(services.session.getToken()).not.toBeNull();
});
