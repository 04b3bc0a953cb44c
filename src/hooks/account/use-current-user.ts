import { useState } from 'react';

import type { User } from '@/contracts/api.gen';
import { useSession } from '@/hooks/account/use-session';

/** The signed-in user. Keeps the last one while the calling screen unmounts after sign-out. */
export function useCurrentUser(): User {
  const session = useSession();
  const sessionUser = session.status === 'signedIn' ? session.user : null;
  const [initialUser] = useState(sessionUser);
  const user = sessionUser ?? initialUser;
  if (!user) throw new Error(`useCurrentUser was called with session status "${session.status}"`);
  return user;
}
