/** The accounts that the sign-in screen offers with one tap. The demo data creates them. */
export const DEMO_ACCOUNTS = {
  coach: { email: 'coach@example.com', displayName: 'Dana Whitfield', role: 'coach' },
  staff: { email: 'staff@example.com', displayName: 'Marcus Oyelaran', role: 'coach' },
  player: { email: 'player@example.com', displayName: 'Maya Castellanos', role: 'player' },
} as const;

export type DemoAccountName = keyof typeof DEMO_ACCOUNTS;
