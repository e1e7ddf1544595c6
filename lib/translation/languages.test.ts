import { filterLanguages, matchLanguageTag } from './languages';

const LANGUAGES = ['es', 'he', 'nb', 'pt', 'pt-BR', 'tl', 'zh-Hans', 'zh-Hant'].map((code) => ({
  code,
}));

test.each([
  ['es-MX', 'es'],
  ['zh-CN', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['no', 'nb'],
  ['fil-PH', 'tl'],
  ['iw-IL', 'he'],
  ['pt-BR', 'pt-BR'],
  ['pt-PT', 'pt'],
  ['en-GB', null],
  ['ne-NP', null],
])('maps the device language %s to %s', (languageTag, expectedCode) => {
  expect(matchLanguageTag(languageTag, LANGUAGES)).toBe(expectedCode);
});

test('finds a language by its native name without accents', () => {
  const languages = [
    { code: 'es', name: 'Spanish', nativeName: 'Español' },
    { code: 'vi', name: 'Vietnamese', nativeName: 'Tiếng Việt' },
  ];

  expect(filterLanguages(languages, 'tieng').map(({ code }) => code)).toEqual(['vi']);
});
