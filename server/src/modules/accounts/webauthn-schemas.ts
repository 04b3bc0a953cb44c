import { z } from 'zod';

// The members of WebAuthn's JSON types that this server writes or reads.

const publicKeyTypeSchema = z.literal('public-key');
const requirementSchema = z.enum(['discouraged', 'preferred', 'required']).optional();
const credentialDescriptorsSchema = z.array(
  z.object({ id: z.string(), type: publicKeyTypeSchema }),
);

export const creationOptionsSchema = z
  .object({
    challenge: z.string(),
    rp: z.object({ id: z.string(), name: z.string() }),
    user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ alg: z.int(), type: publicKeyTypeSchema })),
    timeout: z.int().optional(),
    excludeCredentials: credentialDescriptorsSchema.optional(),
    authenticatorSelection: z
      .object({
        residentKey: requirementSchema,
        requireResidentKey: z.boolean().optional(),
        userVerification: requirementSchema,
      })
      .optional(),
    attestation: z.enum(['none', 'indirect', 'direct', 'enterprise']).optional(),
  })
  .meta({ id: 'PasskeyCreationOptions' });

export const requestOptionsSchema = z
  .object({
    challenge: z.string(),
    rpId: z.string(),
    timeout: z.int().optional(),
    allowCredentials: credentialDescriptorsSchema.optional(),
    userVerification: requirementSchema,
  })
  .meta({ id: 'PasskeyRequestOptions' });

// A credential id has at most 1,023 bytes, which is 1,364 characters of base64url.
const credentialIdSchema = z
  .string()
  .regex(/^[\w-]{1,1364}$/, 'expected a base64url credential id');
const encodedBytesSchema = z.string().min(1).max(32_768);
const credentialSchema = z.object({
  id: credentialIdSchema,
  rawId: credentialIdSchema,
  type: publicKeyTypeSchema,
});

export const registrationCredentialSchema = credentialSchema
  .extend({
    response: z.object({
      clientDataJSON: encodedBytesSchema,
      attestationObject: encodedBytesSchema,
    }),
  })
  .meta({ id: 'RegistrationCredential' });

export const authenticationCredentialSchema = credentialSchema
  .extend({
    response: z.object({
      clientDataJSON: encodedBytesSchema,
      authenticatorData: encodedBytesSchema,
      signature: encodedBytesSchema,
    }),
  })
  .meta({ id: 'AuthenticationCredential' });

export type CreationOptions = z.infer<typeof creationOptionsSchema>;
export type RequestOptions = z.infer<typeof requestOptionsSchema>;
export type RegistrationCredential = z.infer<typeof registrationCredentialSchema>;
export type AuthenticationCredential = z.infer<typeof authenticationCredentialSchema>;
