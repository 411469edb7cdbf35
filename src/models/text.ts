export function hasControlCharacter(text: string): boolean {
  return /\p{Cc}/u.test(text);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cuts by code point, because half of a surrogate pair is not valid text. */
export function truncateText(text: string, maxCodePointCount: number): string {
  return Array.from(text).slice(0, maxCodePointCount).join('');
}

export function isValidJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}
