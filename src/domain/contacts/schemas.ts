import { z } from 'zod';

import { emailSchema } from '../account/schemas';
import { ASSIGNABLE_ROLES } from './roles';

export const invitationSchema = z.object({ email: emailSchema, role: z.enum(ASSIGNABLE_ROLES) });

export const bulkChangeSchema = invitationSchema.extend({
  operation: z.enum(['invite', 'approve', 'remove']),
  tablet_ids: z.array(z.string()).min(1, 'Choose at least one tablet.'),
});

export type BulkChange = z.infer<typeof bulkChangeSchema>;
