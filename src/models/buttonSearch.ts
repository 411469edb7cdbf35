import type { ActionButton } from './ActionButton';
import { getTypedHost } from './httpUrl';

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd' };

export interface SearchEntry {
  button: ActionButton;
  searchText: string;
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .toLowerCase()
    .replace(/[ßøłđ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

export function buildSearchIndex(buttons: ActionButton[]): SearchEntry[] {
  return buttons.map((button) => ({
    button,
    searchText: normalizeSearchText(`${button.label} ${getTypedHost(button.url)}`),
  }));
}

/** Returns the buttons whose label and host contain every word of `query`. */
export function searchButtons(searchIndex: SearchEntry[], query: string): ActionButton[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return searchIndex
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ button }) => button);
}
