import escapeHtml from 'escape-html';
import Fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface CaughtMessage {
  recipients: string[];
  subject: string;
  text: string;
  /** `text` as escaped HTML with clickable links. */
  html: string;
}

function renderInbox(messages: CaughtMessage[]): string {
  const articles = messages.map(
    ({ recipients, subject, html }) =>
      `<hr><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(recipients.join(', '))}</p>${html}`,
  );
  return `<!doctype html><html lang="en"><title>Swardline dev mail</title>
    <body style="font-family: system-ui; max-width: 48rem; margin: 2rem auto"><h1>Caught mail</h1>
    ${articles.join('') || '<p>No mail yet. Invites and password resets appear here.</p>'}`;
}

/** Starts an SMTP server that delivers nothing, and a page that lists its mail, newest first. */
export async function startMailCatcher(inboxPort = 0) {
  const messages: CaughtMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', textAsHtml = '' }) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        messages.unshift({ recipients, subject, text, html: textAsHtml });
        callback();
      }, callback);
    },
  });
  const smtpListener = smtpServer.listen(0, '127.0.0.1');
  await once(smtpListener, 'listening');

  const inbox = Fastify({ forceCloseConnections: true });
  inbox.get('/', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderInbox(messages)),
  );
  inbox.get('/messages', () => messages);
  const inboxUrl = await inbox.listen({ host: '127.0.0.1', port: inboxPort });

  async function stop() {
    await inbox.close();
    await new Promise<void>((resolve) => smtpServer.close(resolve));
  }

  const { port } = smtpListener.address() as AddressInfo;
  return { smtpUrl: `smtp://127.0.0.1:${port}`, inboxUrl, stop };
}
