import { z } from 'zod';
import { userSchema, userUpdateSchema } from '../schemas/users.js';
import { updateAccount } from '../services/account.js';
import { deleteAccount } from '../services/accountDeletion.js';
import { serializeUser } from '../services/users.js';

export const accountRoutes = [
  {
    method: 'get',
    path: '/me',
    summary: "Get the caller's account",
    access: 'user',
    response: { status: 200, schema: userSchema },
    handle: (_context, { user }) => serializeUser(user),
  },
  {
    method: 'patch',
    path: '/me',
    summary: "Merge fields into the caller's account",
    access: 'user',
    request: { body: userUpdateSchema },
    response: { status: 200, schema: userSchema },
    handle: (context, { user, body }) => serializeUser(updateAccount(context, user.id, body)),
  },
  {
    method: 'delete',
    path: '/me',
    summary: "Delete the caller's account, with its vehicles and files",
    access: 'user',
    response: { status: 200, schema: z.object({ needsManualAppleUnlink: z.boolean() }) },
    handle: (context, { user }) => deleteAccount(context, user),
  },
];
