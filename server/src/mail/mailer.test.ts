import { expect, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '../../../dev/server/startMailCatcher';
import { createSmtpMailer } from './mailer';

const MAIL = { to: 'ana@example.com', subject: 'Join Jardín on Swardline', text: 'Hello Ana' };

async function sendOverSmtp(mail) {
  const catcher = await startMailCatcher();
  onTestFinished(catcher.stop);
  await createSmtpMailer(catcher.smtpUrl, 'office@example.com').sendMail(mail);
  return (await fetch(`${catcher.inboxUrl}/messages`)).json();
}

test('delivers a message over SMTP', async () => {
  expect(await sendOverSmtp(MAIL)).toMatchObject([
    { recipients: [MAIL.to], subject: MAIL.subject, text: 'Hello Ana\n' },
  ]);
});

test('a line break in the subject does not start a header', async () => {
  const messages = await sendOverSmtp({ ...MAIL, subject: 'Oak\r\nBcc: other@example.com' });
  expect(messages).toMatchObject([
    { recipients: [MAIL.to], subject: 'Oak Bcc: other@example.com' },
  ]);
});
