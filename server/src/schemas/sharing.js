import { z } from 'zod';
import { ROLES } from '../../../domain/roles.js';
import { emailSchema, idSchema, instantSchema } from './values.js';
import { vehicleFields } from './vehicles.js';

export const memberRoleSchema = z.enum(ROLES).exclude(['owner']);

export const memberParamsSchema = z.object({ id: idSchema, memberId: idSchema });

export const memberSchema = z
  .object({
    id: idSchema,
    vehicleId: idSchema,
    userId: idSchema.nullable().meta({ description: 'Null while pending.' }),
    name: z.string().nullable().meta({ description: 'Null while pending.' }),
    invitedEmail: emailSchema
      .nullable()
      .meta({ description: 'Null unless the caller is the owner.' }),
    role: z.enum(ROLES),
    status: z.enum(['pending', 'active']),
    createdAt: instantSchema,
  })
  .meta({ id: 'Member' });

export const transferSchema = z
  .object({
    id: idSchema,
    vehicleId: idSchema,
    fromUserId: idSchema,
    fromName: z.string(),
    fromEmail: emailSchema,
    toEmail: emailSchema,
    direction: z.enum(['incoming', 'outgoing']),
    status: z.enum(['pending', 'accepted', 'declined', 'expired', 'cancelled']),
    createdAt: instantSchema,
    expiresAt: instantSchema,
    vehicleName: z.string(),
    vehiclePlate: vehicleFields.plate,
    vehicleType: vehicleFields.type,
    entityCounts: z
      .record(z.string(), z.int())
      .meta({ description: 'What goes with the vehicle, by resource name. Empty unless pending.' }),
  })
  .meta({ id: 'Transfer' });

export const redeemedInvitationSchema = z.object({
  type: z.enum(['share', 'transfer']),
  vehicleId: idSchema,
});
