import { test as baseTest, expect } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

import { runPythonModule, startPythonServer } from './support/pythonProcess';

const PHONE = '010-9876-5432';

const test = baseTest.extend({
  mailbox: async ({}, provide) => {
    const messages = [];
    const smtpServer = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onData(stream, { envelope }, callback) {
        text(stream).then((content) => {
          messages.push({ recipient: envelope.rcptTo[0].address, content });
          callback();
        });
      },
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    await provide({ messages, port: listener.address().port });
    smtpServer.close();
  },

  trustedProxies: ['', { option: true }],

  /** The production entry point on an empty database. */
  request: async ({ playwright, mailbox, trustedProxies }, provide, testInfo) => {
    const databaseName = `gilmoa_production_${randomBytes(4).toString('hex')}`;
    const environment = {
      DATABASE_URL: runPythonModule(['dev.e2e', 'create-empty', databaseName]),
      SESSION_SECRET: randomBytes(32).toString('hex'),
      PHONE_HASH_SECRET: randomBytes(32).toString('hex'),
      MEDIA_DIRECTORY: testInfo.outputPath('media'),
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(mailbox.port),
      SMTP_SECURITY: 'none',
      SMTP_SENDER: 'sign-in@gilmoa.test',
      SMS_GATEWAY_DOMAIN: 'sms.test',
      SMS_HOURLY_LIMIT_PER_ADDRESS: '1',
      TRUSTED_PROXIES: trustedProxies,
      LOG_LEVEL: 'WARNING',
    };
    runPythonModule(['gilmoa.cli', 'migrate'], environment);
    const server = await startPythonServer(['gilmoa.main'], environment);
    await provide(await playwright.request.newContext({ baseURL: server.url }));
    await server.stop();
    runPythonModule(['dev.e2e', 'drop', databaseName]);
  },
});

async function requestCodesFromTwoClients(request) {
  const statuses = [];
  for (const index of [1, 2]) {
    const response = await request.post('/auth/sms/request', {
      data: { phone: `010-9876-000${index}` },
      headers: { 'X-Forwarded-For': `192.0.2.${index}` },
    });
    statuses.push(response.status());
  }
  return statuses;
}

test('production signs in with the code that it mails', async ({ request, mailbox }) => {
  await request.post('/auth/sms/request', { data: { phone: PHONE } });
  const [{ recipient, content }] = mailbox.messages;
  const [, code] = content.match(/code is (\d{6})/);

  const response = await request.post('/auth/sms/verify', { data: { phone: PHONE, code } });

  expect(recipient).toBe('01098765432@sms.test');
  expect((await response.json()).user.phone).toBe('+821098765432');
});

test('production has no /dev routes', async ({ request }) => {
  await request.post('/auth/sms/request', { data: { phone: PHONE } });

  const responses = await Promise.all([
    request.get(`/dev/sms/${PHONE}`),
    request.get('/dev/clock'),
    request.put('/dev/clock', { data: { now: '2030-01-01T00:00:00Z' } }),
    request.post(`/dev/sessions/${PHONE}`),
  ]);

  expect(responses.map((response) => response.status())).toEqual([404, 404, 404, 404]);
});

test('the SMS rate limit ignores X-Forwarded-For by default', async ({ request }) => {
  expect(await requestCodesFromTwoClients(request)).toEqual([200, 429]);
});

test.describe('behind a trusted proxy', () => {
  test.use({ trustedProxies: '127.0.0.1' });

  test('the SMS rate limit counts each forwarded address', async ({ request }) => {
    expect(await requestCodesFromTwoClients(request)).toEqual([200, 200]);
  });
});
