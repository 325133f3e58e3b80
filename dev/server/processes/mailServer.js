import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getDevDependencies } from '../devDependencies.js';
import { LOOPBACK_HOST, SMTP_PORT } from '../environment.js';

/** Accepts every mail, passes it to `onMail`, and stores it in the emulator's `receivedMail` collection for tests. */
export async function startMailServer(onMail) {
  async function receiveMail(stream) {
    const { to, subject, text } = await simpleParser(stream);
    const mail = { to: to.value[0].address, subject, text, receivedAt: new Date() };
    await getDevDependencies().firestore.collection('receivedMail').add(mail);
    onMail?.(mail);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => receiveMail(stream).then(() => callback(), callback),
  });
  server.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  await once(server.listen(SMTP_PORT, LOOPBACK_HOST), 'listening');
}
