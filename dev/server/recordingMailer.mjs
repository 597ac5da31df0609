/** A mailer that appends each message to `mailbox` instead of sending it. */
export function createRecordingMailer({ printsMail }) {
  const mailbox = [];
  const mailer = {
    async send({ to, subject, text }) {
      mailbox.push({ to, subject, text });
      if (printsMail) console.log(`Mail to ${to}: ${subject}\n${text}\n`);
    },
  };
  return { mailer, mailbox };
}
