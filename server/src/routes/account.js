import { userSchema, userUpdateSchema } from '../schemas/users.js';
import { updateAccount } from '../services/account.js';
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
];
