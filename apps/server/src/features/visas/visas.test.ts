import { DAY_MS } from '@business-travel/domain/time';
import { visaRuleSetsTable } from '@business-travel/domain/visas';
import { setUpTestServer } from '@business-travel/test/server';
import { describe, expect, it } from 'vitest';
import { renewVisaRulesJob } from './jobs';
import { parseVisaMatrix } from './parse-visa-matrix';
import { replaceVisaRules } from './visa-rules';

const server = await setUpTestServer();
const { clock } = server.adapters;
const MATRIX = '{"GB": {"US": {"status": "eta", "days": 90}}, "IN": {"US": {"status": "visa required"}}}';
const BRITISH_RULE = {
  passportCountry: 'GB',
  destinationCountry: 'US',
  requirement: 'eta',
  maxStayDays: 90,
  checkedAt: '2026-12-01',
};

function importMatrix() {
  return replaceVisaRules(server.database, parseVisaMatrix(MATRIX, '2026-12-01').rules, clock.now());
}

describe('parseVisaMatrix', () => {
  it.each([
    ['a byte order mark', `\ufeff${MATRIX}`],
    ['other letter case', '{"gb": {"us": {"status": "ETA", "days": 90}}}'],
  ])('accepts %s', (_title, text) => {
    expect(parseVisaMatrix(text, '2026-12-01').rules[0]).toEqual(BRITISH_RULE);
  });

  it('skips a pair with an unknown status', () => {
    expect(parseVisaMatrix(MATRIX.replace('visa required', 'lottery'), '2026-12-01')).toEqual({
      rules: [BRITISH_RULE],
      skippedCount: 1,
    });
  });

  it.each(['', '<html>', 'Passport,Destination', '{}', '[]', '{"Britain": {}}'])('refuses %j', (text) => {
    expect(() => parseVisaMatrix(text, '2026-12-01')).toThrow(/^The source/);
  });
});

describe('visa rules', () => {
  it("delivers an import's rules for the user's passport", async () => {
    const user = await server.createUser({ passportCountries: ['GB'] });

    await importMatrix();

    expect(await server.pullRecords(user, visaRuleSetsTable)).toMatchObject([{ rules: [BRITISH_RULE] }]);
  });

  it('delivers the rules of a passport that is added later', async () => {
    await importMatrix();
    const user = await server.createUser();
    const profile = { id: user.userId, updatedAt: clock.now() + 1000, passportCountries: ['GB'] };

    await server.pushChanges(user, { profiles: { updated: [profile] } });

    expect(await server.pullRecords(user, visaRuleSetsTable)).toMatchObject([{ rules: [BRITISH_RULE] }]);
  });

  it('renews a cache that is over a week old', async () => {
    const user = await server.createUser({ passportCountries: ['GB'] });
    await importMatrix();
    clock.advanceTime(8 * DAY_MS);

    await renewVisaRulesJob.runJob(server.context);

    expect(await server.pullRecords(user, visaRuleSetsTable)).toMatchObject([{ cachedAt: clock.now() }]);
  });
});
