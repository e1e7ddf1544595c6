/** SQLite's bindings end a string at NUL, and the server rejects it. */
export function removeNulCharacters(text: string): string {
  return text.replaceAll('\0', '');
}
