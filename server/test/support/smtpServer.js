import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a loopback SMTP server that collects `messages`. `options` are smtp-server's. */
export async function startSmtpServer(options) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      text(stream).then((source) => {
        messages.push({ recipients, source });
        callback();
      }, callback);
    },
    ...options,
  });
  // A killed client resets its connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  let closing;
  const close = () => (closing ??= new Promise((resolve) => server.close(resolve)));
  onTestFinished(close);
  return { url: `smtp://127.0.0.1:${listener.address().port}`, messages, close };
}
