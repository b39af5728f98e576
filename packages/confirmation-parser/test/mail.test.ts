import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildMail, buildPdf, FLIGHT_TEXT } from './builders';
import { parseInput, parseSegments } from './fixtures';

describe('a mail', () => {
  it('has no mailto link without an address in its text', async () => {
    const { text } = await parseInput('Share this trip mailto:?subject=Rome');

    expect(text).toBe('Share this trip');
  });

  it('gives one segment for a flight that its attachment repeats', async () => {
    const mail = buildMail('mixed', [
      ['text/plain', FLIGHT_TEXT],
      ['application/pdf', await buildPdf([[FLIGHT_TEXT, 'Seat 14C']])],
    ]);

    expect(await parseSegments(mail)).toMatchObject([{ flightNumber: '400', seat: '14C' }]);
  });

  it('gives the booking of its body despite a corrupt attachment', async () => {
    const mail = buildMail('mixed', [
      ['text/plain', FLIGHT_TEXT],
      ['application/pdf', '%PDF-1.7'],
    ]);

    expect(await parseSegments(mail)).toHaveLength(1);
  });

  it('gives the booking of its plain-text part when the HTML part has none', async () => {
    const mail = buildMail('alternative', [
      ['text/plain', FLIGHT_TEXT],
      ['text/html', '<p><img src="cid:itinerary"></p>'],
    ]);

    expect(await parseSegments(mail)).toMatchObject([{ flightNumber: '400' }]);
  });

  it('loads no remote resource', async () => {
    const requestedPaths = [];
    const server = createServer((request, response) =>
      response.end(String(requestedPaths.push(request.url))),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => server.close());
    const url = `http://127.0.0.1:${server.address().port}`;

    await parseSegments(
      `<link rel="stylesheet" href="${url}/a"><script src="${url}/b"></script><img src="${url}/c"><p>${FLIGHT_TEXT}</p>`,
    );

    await fetch(`${url}/control`);
    expect(requestedPaths).toEqual(['/control']);
  });
});
