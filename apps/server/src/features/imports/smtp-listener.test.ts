import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { MAX_IMPORT_BYTES, parsedImportsTable } from '@business-travel/domain/imports';
import { startInboundMail } from '@business-travel/test/inbound-mail';
import { setUpTestServer } from '@business-travel/test/server';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

const server = await setUpTestServer();
const { forwardMail, getForwardingAddress, stop } = await startInboundMail(server);
afterAll(stop);

async function listParsedImports(user) {
  await server.runJobs();
  return server.pullRecords(user, parsedImportsTable);
}

async function createUserWithSpfRecord(record) {
  const domain = `${randomUUID()}.example`;
  server.adapters.dnsResolver.txtRecords.set(domain, record);
  return { ...(await server.createUser({ email: `dana@${domain}` })), domain };
}

function publishDkimKey(domainName) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 1024 });
  const encodedKey = publicKey.export({ type: 'spki', format: 'der' }).toString('base64');
  server.adapters.dnsResolver.txtRecords.set(
    `mail._domainkey.${domainName}`,
    `v=DKIM1; k=rsa; p=${encodedKey}`,
  );
  return { domainName, keySelector: 'mail', privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }) };
}

describe('forwarded mail', () => {
  it('becomes an import with its bookings', async () => {
    const user = await server.createUser();

    await forwardMail(user);

    expect(await listParsedImports(user)).toMatchObject([
      {
        state: 'parsed',
        title: 'Fwd: Your trip',
        rawFrom: user.email,
        segments: [
          { draft: { flightNumber: '1801' } },
          { draft: { title: 'Hotel am Isartor' } },
          { draft: { flightNumber: '1806' } },
        ],
      },
    ]);
  });

  it('is announced by push', async () => {
    const user = await server.createUser();
    const token = await server.registerPushToken(user);

    await forwardMail(user);

    await server.runJobs();
    expect(server.adapters.pushGateway.listMessages(token)).toMatchObject([
      { title: '3 bookings to review' },
    ]);
  });

  it('is accepted with addresses in upper case', async () => {
    const user = await server.createUser();

    await forwardMail(user, {
      from: user.email.toUpperCase(),
      to: (await getForwardingAddress(user)).toUpperCase(),
    });

    expect(await listParsedImports(user)).toMatchObject([{ state: 'parsed' }]);
  });
});

describe('sender verification', () => {
  it('holds mail from another address', async () => {
    const user = await server.createUser();

    await forwardMail(user, { from: 'colleague@example.com' });

    expect(await listParsedImports(user)).toMatchObject([
      { state: 'failed', failureReason: 'unknown_sender', segments: [] },
    ]);
  });

  it('sends no push for held mail', async () => {
    const user = await server.createUser();
    const token = await server.registerPushToken(user);

    await forwardMail(user, { from: 'colleague@example.com' });

    await server.runJobs();
    expect(server.adapters.pushGateway.listMessages(token)).toEqual([]);
  });

  it('holds unsigned mail that fails SPF', async () => {
    const user = await createUserWithSpfRecord('v=spf1 -all');

    await forwardMail(user);

    expect(await listParsedImports(user)).toMatchObject([{ failureReason: 'unverified_sender' }]);
  });

  it('holds mail that passes SPF for another domain', async () => {
    const user = await server.createUser();

    await forwardMail(user, {
      envelope: { from: 'bounce@other.example', to: await getForwardingAddress(user) },
    });

    expect(await listParsedImports(user)).toMatchObject([{ failureReason: 'unverified_sender' }]);
  });

  it('accepts mail that fails SPF but has an aligned DKIM signature', async () => {
    const user = await createUserWithSpfRecord('v=spf1 -all');

    await forwardMail(user, { dkim: publishDkimKey(user.domain) });

    expect(await listParsedImports(user)).toMatchObject([{ state: 'parsed' }]);
  });

  it('holds mail that another domain signed', async () => {
    const user = await createUserWithSpfRecord('v=spf1 -all');

    await forwardMail(user, { dkim: publishDkimKey('other.example') });

    expect(await listParsedImports(user)).toMatchObject([{ failureReason: 'unverified_sender' }]);
  });

  it('defers mail while DNS fails', async () => {
    const user = await createUserWithSpfRecord(
      Object.assign(new Error('Query timed out'), { code: 'ETIMEOUT' }),
    );

    await expect(forwardMail(user)).rejects.toMatchObject({ responseCode: 451 });
  });
});

describe('SMTP listener', () => {
  it.each(['nobody@trips.example.com', 'someone@other.example'])('refuses the recipient %s', async (to) => {
    await expect(forwardMail(await server.createUser(), { to })).rejects.toMatchObject({ responseCode: 550 });
  });

  it('refuses an address that was replaced', async () => {
    const user = await server.createUser();
    const previousAddress = await getForwardingAddress(user);

    await user.api.post('forwarding-address');

    await expect(forwardMail(user, { to: previousAddress })).rejects.toMatchObject({ responseCode: 550 });
  });

  it('refuses a message over the size limit', async () => {
    const attachments = [{ filename: 'scan.pdf', content: Buffer.alloc(MAX_IMPORT_BYTES * 0.75) }];

    await expect(forwardMail(await server.createUser(), { attachments })).rejects.toMatchObject({
      responseCode: 552,
    });
  });

  it('does not acknowledge a message that it cannot store', async () => {
    vi.spyOn(server.adapters.blobStore, 'writeBlob').mockRejectedValueOnce(new Error('Disk full'));

    await expect(forwardMail(await server.createUser())).rejects.toMatchObject({ responseCode: 451 });
  });

  it('defers the eleventh held mail of a day', async () => {
    const user = await server.createUser();
    const strangerMail = { from: 'stranger@example.com', text: 'Hello' };
    await Promise.all(range(10).map(() => forwardMail(user, strangerMail)));

    await expect(forwardMail(user, strangerMail)).rejects.toMatchObject({ responseCode: 452 });
  });

  it('offers no STARTTLS without a certificate', async () => {
    await expect(forwardMail(await server.createUser(), {}, { requireTLS: true })).rejects.toMatchObject({
      code: 'ETLS',
    });
  });

  it('offers STARTTLS with the configured certificate', async () => {
    const directory = mkdtempSync(`${tmpdir()}/business-travel-tls-`);
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const request =
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout key.pem -out certificate.pem';
    execFileSync('openssl', request.split(' '), { cwd: directory, stdio: 'ignore' });
    const secureMail = await startInboundMail(server, {
      INBOUND_SMTP_CERTIFICATE_FILE: `${directory}/certificate.pem`,
      INBOUND_SMTP_KEY_FILE: `${directory}/key.pem`,
    });
    onTestFinished(secureMail.stop);
    const tls = { ca: readFileSync(`${directory}/certificate.pem`), servername: 'localhost' };

    const delivery = await secureMail.forwardMail(await server.createUser(), {}, { requireTLS: true, tls });

    expect(delivery.response).toMatch(/^250/);
  });
});
