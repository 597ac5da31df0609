import { getVehicleName } from '../../../../domain/vehicles.js';
import { getPublicName } from '../users.js';

const ROLE_DESCRIPTIONS = {
  viewer: 'You can see its logbook.',
  editor: 'You can see its logbook and add fuel, expenses and trips.',
};

function createMail({ to, code, subject, paragraphs }) {
  const codeParagraph = `If you use Kilomark with another address, or with Apple's Hide My Email, enter this invitation code in the app's Settings: ${code}`;
  return { to, subject, text: [...paragraphs, codeParagraph].join('\n\n') };
}

const describeSender = (user) => `${getPublicName(user)} (${user.email})`;

export function createShareMail({ user, vehicle }, { invitedEmail, role, code }) {
  const vehicleName = getVehicleName(vehicle);
  return createMail({
    to: invitedEmail,
    code,
    subject: `${getPublicName(user)} shared a ${vehicleName} with you`,
    paragraphs: [
      `${describeSender(user)} shared a ${vehicleName} with you on Kilomark. ${ROLE_DESCRIPTIONS[role]}`,
      `Sign in to Kilomark with ${invitedEmail} and it will be in your Garage.`,
    ],
  });
}

export function createTransferMail({ user, vehicle }, { toEmail, code, dayCount }) {
  const vehicleName = getVehicleName(vehicle);
  return createMail({
    to: toEmail,
    code,
    subject: `${getPublicName(user)} wants to transfer a ${vehicleName} to you`,
    paragraphs: [
      `${describeSender(user)} wants to hand you the Kilomark logbook of a ${vehicleName}, with its history, reminders and documents.`,
      `Sign in to Kilomark with ${toEmail} and accept or decline it in your Garage within ${dayCount} days.`,
    ],
  });
}
