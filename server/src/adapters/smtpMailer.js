import nodemailer from 'nodemailer';

// Nodemailer's default timeouts are minutes long, and a user is waiting for the response.
const TIMEOUT_MS = 8000;

export function createSmtpMailer({ url, from, timeoutMs = TIMEOUT_MS }) {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
