type JsonPath = (string | number)[];

/** An open object with its current key, or an open array with its current index. */
type Container = { keys: Set<string>; segment: string } | { keys: null; segment: number };

/** Returns the index of the quote that closes the string whose content starts at `startIndex`. */
function findStringEnd(json: string, startIndex: number): number {
  let endIndex = startIndex - 1;
  let backslashCount: number;
  do {
    endIndex = json.indexOf('"', endIndex + 1);
    backslashCount = 0;
    while (json[endIndex - backslashCount - 1] === '\\') {
      backslashCount += 1;
    }
  } while (backslashCount % 2 === 1);
  return endIndex;
}

/**
 * Returns the path of the first key that an object of the valid JSON text `json` has twice.
 * `JSON.parse` keeps the last value silently, which can undo a hand edit.
 */
export function findDuplicateKey(json: string): JsonPath | null {
  const delimiterPattern = /["{}[\],:]/g;
  const containers: Container[] = [];
  let lastString = '';

  while (delimiterPattern.test(json)) {
    const nextIndex = delimiterPattern.lastIndex;
    const delimiter = json[nextIndex - 1];
    const container = containers[containers.length - 1];
    if (delimiter === '"') {
      const endIndex = findStringEnd(json, nextIndex);
      lastString = json.slice(nextIndex, endIndex);
      delimiterPattern.lastIndex = endIndex + 1;
    } else if (delimiter === ':' && container?.keys) {
      container.segment = lastString;
      if (container.keys.has(lastString)) {
        return containers.map(({ segment }) => segment);
      }
      container.keys.add(lastString);
    } else if (delimiter === ',' && container?.keys === null) {
      container.segment += 1;
    } else if (delimiter === '{') {
      containers.push({ keys: new Set(), segment: '' });
    } else if (delimiter === '[') {
      containers.push({ keys: null, segment: 0 });
    } else if (delimiter === '}' || delimiter === ']') {
      containers.pop();
    }
  }
  return null;
}
