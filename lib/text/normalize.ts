/** Folds letter case, accents, apostrophe and hyphen styles, and runs of white space. */
export function normalizeText(text: string): string {
  return text
    .replace(/[’‘ʼ´`]/g, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/‐/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
