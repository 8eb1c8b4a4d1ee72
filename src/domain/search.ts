/** Marks the start of each number, so that "39" matches "Room 391" but not "Room 239". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/['\u2018\u2019.]/g, '')
    .replace(/[-,]/g, ' ')
    .replace(/\d+/g, '#$&')
    .toLowerCase();
}

/** Whether `text` contains each word of `searchText`, ignoring case, accents and punctuation. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
