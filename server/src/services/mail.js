import { ApiError } from '../errors.js';

export async function sendMail({ mailer }, mail) {
  try {
    await mailer.send(mail);
  } catch (cause) {
    throw new ApiError(503, 'mail_unavailable', 'The SMTP server did not accept the message', {
      cause,
    });
  }
}
