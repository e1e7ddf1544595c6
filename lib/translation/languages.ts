import type { Language } from '@/lib/api/types';
import { normalizeText } from '@/lib/text/normalize';

const RIGHT_TO_LEFT_CODES = ['ar', 'fa', 'he', 'ur'];
/** Codes that phones report for a language that the translator names differently. */
const CODE_ALIASES: Record<string, string> = {
  no: 'nb',
  nn: 'nb',
  fil: 'tl',
  iw: 'he',
  in: 'id',
  zh: 'zh-hans',
};
const TRADITIONAL_CHINESE_PATTERN = /^zh-(hant|tw|hk|mo)\b/;

export function isRightToLeft(languageCode: string): boolean {
  return RIGHT_TO_LEFT_CODES.includes(languageCode);
}

/** Returns the supported code for a BCP 47 tag, or null if the language is not supported. */
export function matchLanguageTag(
  languageTag: string,
  languages: readonly Language[],
): string | null {
  const tag = languageTag.toLowerCase();
  const baseCode = tag.replace(/-.*/, '');
  const candidates = [
    TRADITIONAL_CHINESE_PATTERN.test(tag) ? 'zh-hant' : tag,
    CODE_ALIASES[baseCode] ?? baseCode,
  ];
  const [match] = candidates.flatMap((candidate) =>
    languages.filter(({ code }) => code.toLowerCase() === candidate),
  );
  return match?.code ?? null;
}

export function filterLanguages(languages: readonly Language[], query: string): Language[] {
  const normalizedQuery = normalizeText(query);
  return languages.filter(({ name, nativeName }) =>
    normalizeText(`${name} ${nativeName}`).includes(normalizedQuery),
  );
}
