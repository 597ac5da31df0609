export const ROLE_TEXTS = {
  owner: { label: 'Owner', description: 'Edits, shares, transfers and deletes the vehicle.' },
  editor: {
    label: 'Editor',
    description: 'Adds and edits records, trips, reminders and documents.',
  },
  viewer: { label: 'Viewer', description: 'Sees the logbook and its documents. Changes nothing.' },
};

export const SHARING_ERROR_MESSAGES = {
  already_member: 'This person already has access.',
  member_limit_reached: 'This vehicle has as many members as it can. Remove one first.',
  rate_limited: 'You’ve sent a lot of invitations. Try again later.',
  unsent_changes: 'Some of your changes haven’t synced yet. Try again once they have.',
  transfer_pending: 'A transfer of this vehicle is already waiting for an answer.',
  transfer_expired: 'This transfer has expired. Ask the owner to send it again.',
  transfer_closed: 'This transfer was already answered or cancelled.',
};
