import { createI18n } from './create-i18n';
import { createFormatter } from './formatter';

async function loadLocale(locale) {
  const i18n = createI18n();
  await i18n.changeLanguage(locale);
  return { i18n, formatter: createFormatter(i18n, { now: () => Date.parse('2027-03-01T12:00Z') }) };
}

describe('formatDateRange', () => {
  it.each([
    ['en', '2027-04-07', '2027-04-10', '7–10 Apr'],
    ['en', '2027-04-29', '2027-05-02', '29 Apr – 2 May'],
    ['en', '2026-12-09', '2026-12-20', '9–20 Dec 2026'],
    ['de', '2027-04-07', '2027-04-10', '7.–10. Apr.'],
    ['ja', '2027-10-07', '2027-10-10', '10月7–10日'],
  ])('formats %s %s to %s as "%s"', async (locale, startDate, endDate, expected) => {
    const { formatter } = await loadLocale(locale);

    expect(formatter.formatDateRange({ startDate, endDate })).toBe(expected);
  });

  it('keeps both days when Intl ignores the numbering system', async () => {
    const { DateTimeFormat } = Intl;
    const constructorSpy = jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((_languageTag, options) => new DateTimeFormat('ar-EG', options));
    const { formatter } = await loadLocale('ar');
    constructorSpy.mockRestore();

    expect(formatter.formatDateRange({ startDate: '2027-04-07', endDate: '2027-04-10' })).toBe('7–10 أبريل');
  });
});

describe('plurals', () => {
  it.each([
    [2, '2 ночи'],
    [5, '5 ночей'],
    [21, '21 ночь'],
  ])('uses the Russian form for %i', async (count, expected) => {
    const { i18n } = await loadLocale('ru');

    expect(i18n.t('trips:nights', { count })).toBe(expected);
  });
});
