export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Groups a ticket or gift card code in fives. */
export function formatCode(code: string): string {
  return code.replace(/(.{5})(?=.)/g, '$1 ');
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .replaceAll('’', "'");
}

/** Ignores case, accents and word order. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(search)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
