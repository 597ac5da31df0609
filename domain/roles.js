const EDITOR_PERMISSIONS = ['read', 'write'];

// read: see the vehicle. write: add and edit its records, trips, reminders and documents.
// manage: edit, share, transfer or delete the vehicle, and delete what other members added.
const PERMISSIONS_BY_ROLE = {
  owner: [...EDITOR_PERMISSIONS, 'manage'],
  editor: EDITOR_PERMISSIONS,
  viewer: ['read'],
};

export const ROLES = Object.keys(PERMISSIONS_BY_ROLE);

export function hasPermission(role, permission) {
  return PERMISSIONS_BY_ROLE[role]?.includes(permission) ?? false;
}

/** Tells whether the user may delete a record, reminder or document that `authorId` added. */
export function canDeleteEntity({ role, userId, authorId }) {
  return hasPermission(role, 'manage') || (hasPermission(role, 'write') && authorId === userId);
}
