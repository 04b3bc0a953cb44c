import { z } from 'zod';
import { userRoleEnum } from '../../db/schema/accounts.js';
import { createTextSchema, idSchema, timestampSchema } from '../../lib/schemas.js';
import { LIMITS } from '../../limits.js';
import {
  authenticationCredentialSchema,
  creationOptionsSchema,
  registrationCredentialSchema,
  requestOptionsSchema,
} from './webauthn-schemas.js';

export const userRoleSchema = z.enum(userRoleEnum.enumValues).meta({ id: 'UserRole' });
const displayNameSchema = createTextSchema(LIMITS.displayNameMaxLength).min(1);
const passkeyNameSchema = createTextSchema(LIMITS.passkeyNameMaxLength).optional();

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: userRoleSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export const updateUserBodySchema = z
  .object({ displayName: displayNameSchema.optional(), role: userRoleSchema.optional() })
  .meta({ id: 'UpdateUserBody' });

export const signInOptionsBodySchema = z.object({
  email: createTextSchema(LIMITS.emailMaxLength)
    .toLowerCase()
    .normalize()
    .regex(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/, 'expected an e-mail address'),
});

export const registrationChallengeSchema = z.object({
  challengeId: idSchema,
  options: creationOptionsSchema,
});

export const signInOptionsSchema = z
  .discriminatedUnion('mode', [
    registrationChallengeSchema.extend({ mode: z.literal('register') }),
    z.object({ mode: z.literal('login'), challengeId: idSchema, options: requestOptionsSchema }),
  ])
  .meta({ id: 'SignInOptions' });

export const addPasskeyBodySchema = z.object({
  challengeId: idSchema,
  credential: registrationCredentialSchema,
  passkeyName: passkeyNameSchema,
});

export const registerBodySchema = addPasskeyBodySchema.extend({
  displayName: displayNameSchema,
  role: userRoleSchema,
});

export const loginBodySchema = z.object({
  challengeId: idSchema,
  credential: authenticationCredentialSchema,
});

export const passkeySchema = z
  .object({
    id: idSchema,
    name: z.string().nullable(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Passkey' });

export type Session = z.infer<typeof sessionSchema>;
export type UpdateUserBody = z.infer<typeof updateUserBodySchema>;
export type RegistrationChallenge = z.infer<typeof registrationChallengeSchema>;
export type SignInOptions = z.infer<typeof signInOptionsSchema>;
export type AddPasskeyBody = z.infer<typeof addPasskeyBodySchema>;
export type RegisterBody = z.infer<typeof registerBodySchema>;
export type LoginBody = z.infer<typeof loginBodySchema>;
export type Passkey = z.infer<typeof passkeySchema>;
