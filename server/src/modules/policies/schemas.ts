import { z } from 'zod';

const policySchema = z
  .object({
    id: z.enum(['community-rules', 'privacy', 'delete-account']).meta({ id: 'PolicyId' }),
    title: z.string(),
    introduction: z.string(),
    sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
  })
  .meta({ id: 'Policy', description: 'Plain text. Its web page is /policies/{id}.' });

export const policiesSchema = z
  .object({
    supportEmail: z.string().nullable().describe('Null when the operator has set none.'),
    policies: z.array(policySchema),
  })
  .meta({ id: 'Policies' });

export const policyParamsSchema = z.object({ id: z.string() });

export type Policy = z.infer<typeof policySchema>;
export type Policies = z.infer<typeof policiesSchema>;
