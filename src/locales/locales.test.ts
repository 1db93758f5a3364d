import { i18n, translations } from '@/lib/i18n';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

const placeholders = (texts) =>
  Object.fromEntries(flatten(texts).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]));

describe.each(['es', 'fr', 'de'])('%s', (language) => {
  test('has the English keys, each with the same placeholders', () => {
    expect(placeholders(translations[language])).toEqual(placeholders(translations.en));
  });

  test('leaves no text empty and no sentence in English', () => {
    const english = new Map(flatten(translations.en));
    const words = (text) => text.replace(/{{.*?}}/g, '').match(/\p{L}{2,}/gu) ?? [];
    const untranslated = flatten(translations[language]).filter(
      ([key, text]) => text === '' || (text === english.get(key) && words(text).length > 2),
    );
    expect(untranslated).toEqual([]);
  });
});

test.each([
  ['en', '120.0', 'Show all 12,000', 'Analyzed Mar 1, 2026'],
  ['en-GB', '120.0', 'Show all 12,000', 'Analyzed 1 Mar 2026'],
  ['es', '120,0', 'Ver los 12.000', 'Analizada el 1 mar 2026'],
  ['fr', '120,0', 'Voir les 12\u202f000', 'Analysé le 1 mars 2026'],
  ['de', '120,0', 'Alle 12.000 anzeigen', 'Analysiert am 01.03.2026'],
])('%s writes numbers and dates in its own form', (locale, bpm, total, date) => {
  const t = i18n.getFixedT(locale);
  expect(t('rhythm.bpmFigure', { bpm: 120 })).toBe(bpm);
  expect(t('ranking.showAll', { total: 12_000 })).toBe(total);
  expect(t('result.analyzedOn', { date: new Date(2026, 2, 1, 12) })).toBe(date);
});

test('a title stays text, whatever it holds', () => {
  const title = '<b>R&B</b> {{title}} $t(common.ok) $& 🎸';
  expect(i18n.t('songs.deleted', { title })).toBe(`Deleted “${title}”`);
});
