/** The account named "Drillside" that owns the starter library. It has no passkey. */
export const STARTER_AUTHOR_ID = 'd5111d5e-0000-4000-8000-000000000001';
