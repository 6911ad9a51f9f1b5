import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { clientOf, WAIT } from './client';
import { startTestServer, type TestServer } from './harness';

let inbox: { to: string[]; headers: string; body: string }[];
let isRefusing: boolean;
let smtp: SMTPServer;
let server: TestServer;

beforeEach(async () => {
  [inbox, isRefusing] = [[], false];
  smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('No')),
    async onData(stream, { envelope }, done) {
      const [headers = '', ...body] = (await text(stream)).split('\r\n\r\n');
      if (isRefusing) return done(new Error(`Refused: ${/^Subject: .*/m.exec(headers)}`));
      inbox.push({
        to: envelope.rcptTo.map(({ address }) => address),
        headers,
        body: body.join('\n').replaceAll('=\r\n', ''),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    SMTP_URL: `smtp://track:p%40ss%20word@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    MAIL_FROM: 'Racetrack <no-reply@example.test>',
    PUBLIC_URL: 'https://track.example.test',
    LOG_LEVEL: 'debug',
  });
});
afterEach(async () => {
  await server.close();
  await new Promise<void>((done) => smtp.close(done));
});

async function signInByMail(email: string) {
  await server.nobody.post('/auth/code', { email });
  const code = /code is (\d{6})/.exec(inbox.at(-1)!.body)![1]!;
  const { token } = await server.nobody.post('/auth/verify', { email, code });
  return { ...clientOf(server.url, token), code };
}

async function circuitOfAdmin(name: string) {
  const admin = await signInByMail('admin@example.test');
  const { id } = await admin.post('/circuits', { name, country: 'GB', lengthM: 5000 });
  return { admin, members: `/circuits/${id}/members` };
}

test('a code arrives by mail and works, and nothing is printed', async () => {
  const person = await signInByMail('marshal@example.test');
  expect(inbox).toMatchObject([
    { to: ['marshal@example.test'], headers: expect.stringContaining('no-reply@example.test') },
  ]);
  expect((await person.get('/account')).email).toBe('marshal@example.test');
  expect(server.printed()).toBe('');
});

test('a refusing mail server gives a 503, and the log tells why without the code or the password', async () => {
  isRefusing = true;
  expect((await server.nobody.send('POST', '/auth/code', { email: 'marshal@example.test' })).status).toBe(
    503,
  );
  expect(server.printed()).toContain('Refused: Subject: ****** is your');
  expect(server.printed()).not.toMatch(/p@ss|p%40ss/);
});

test("an invitation is sent once, after its commit, with the circuit's name as plain text", async () => {
  const { admin, members } = await circuitOfAdmin('<script>Ring</script>\r\nBcc: copy@example.test');
  const invite = (key: string) =>
    admin.send('POST', members, { email: 'crew@example.test', role: 'assignee' }, { 'Idempotency-Key': key });
  expect([(await invite('a')).status, (await invite('a')).status, (await invite('b')).status]).toEqual([
    201, 201, 409,
  ]);
  await server.stop();

  expect(inbox.map(({ to }) => to)).toEqual([['admin@example.test'], ['crew@example.test']]);
  const { headers, body } = inbox[1]!;
  expect(headers).toMatch(/^Content-Type: text\/plain/m);
  expect(headers).not.toMatch(/^Bcc/m);
  for (const part of ['<script>Ring</script>', 'Assignee', 'https://track.example.test'])
    expect(body).toContain(part);
});

test('an invitation stands when its mail fails', async () => {
  const { admin, members } = await circuitOfAdmin('Test Ring');
  isRefusing = true;
  await admin.post(members, { email: 'crew@example.test', role: 'assignee' });
  await vi.waitFor(() => expect(server.printed()).toContain('Could not send an invitation'), WAIT);
  isRefusing = false;
  expect(await (await signInByMail('crew@example.test')).list('/circuits')).toMatchObject([
    { role: 'assignee' },
  ]);
});

test('one person cannot have more than a hundred invitations mailed in ten minutes', async () => {
  const { admin, members } = await circuitOfAdmin('Test Ring');
  for (let count = 0; count < 103; count++)
    await admin.post(members, { email: `crew-${count}@example.test`, role: 'viewer' });
  await server.stop();
  expect(inbox.filter(({ headers }) => headers.includes('invited'))).toHaveLength(100);
});
