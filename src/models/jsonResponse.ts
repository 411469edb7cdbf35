// These functions work on tokens, because JSON.parse rounds big numbers and turns 1.50 into 1.5.
import { formatJsonPath, parseJsonPath } from './jsonResponsePath';
import { isValidJson } from './text';

/** A parsed document in which every scalar is the text that the device wrote. */
type JsonNode = string | JsonNode[] | { [key: string]: JsonNode };

interface JsonField {
  path: string;
  value: string;
}

const INDENT = '  ';
// Both patterns assume valid JSON. A scalar is a string, a number, `true`, `false` or `null`.
const SCALAR_PATTERN = /"(?:[^"\\]|\\.)*"|[\w.+-]+/g;
const TOKEN_PATTERN = new RegExp(`${SCALAR_PATTERN.source}|\\{\\s*\\}|\\[\\s*\\]|\\S`, 'g');

/** Returns null unless `text` is complete JSON. Only whitespace between tokens changes. */
export function indentJson(text: string): string | null {
  if (!isValidJson(text)) {
    return null;
  }
  let depth = 0;
  const pieces = (text.match(TOKEN_PATTERN) ?? []).map((token) => {
    switch (token) {
      case '{':
      case '[':
        depth += 1;
        return `${token}\n${INDENT.repeat(depth)}`;
      case '}':
      case ']':
        depth -= 1;
        return `\n${INDENT.repeat(depth)}${token}`;
      case ',':
        return `,\n${INDENT.repeat(depth)}`;
      case ':':
        return ': ';
      default:
        return token.startsWith('"') ? token : token.replace(/\s/g, '');
    }
  });
  return pieces.join('');
}

/** Passes each key and scalar of valid JSON to `replaceValue`. A changed one becomes a string. */
export function replaceJsonScalars(text: string, replaceValue: (value: string) => string): string {
  return text.replace(SCALAR_PATTERN, (token) => {
    const value: string = token.startsWith('"') ? JSON.parse(token) : token;
    const replacement = replaceValue(value);
    return replacement === value ? token : JSON.stringify(replacement);
  });
}

function parseJsonNode(text: string): JsonNode | null {
  if (!isValidJson(text)) {
    return null;
  }
  return JSON.parse(
    text.replace(SCALAR_PATTERN, (token) => (token.startsWith('"') ? token : `"${token}"`)),
  );
}

function listLeaves(node: JsonNode, keys: string[]): JsonField[] {
  if (typeof node === 'string') {
    return [{ path: formatJsonPath(keys), value: node }];
  }
  return Object.entries(node).flatMap(([key, child]) => listLeaves(child, [...keys, key]));
}

/** Lists the scalars of complete JSON, each with a path that `findJsonValue` resolves. */
export function listJsonFields(text: string): JsonField[] {
  const root = parseJsonNode(text);
  return root === null ? [] : listLeaves(root, []);
}

function findLeaf(node: JsonNode, keys: string[]): string | null {
  if (typeof node === 'string') {
    return keys.length === 0 ? node : null;
  }
  // Own entries only, so that `constructor` and an array's `length` are not fields.
  const children = new Map(Object.entries(node));
  // A key with dots, such as `light.kitchen`, may be typed unquoted. The shortest key wins.
  for (let keyCount = 1; keyCount <= keys.length; keyCount += 1) {
    const child = children.get(keys.slice(0, keyCount).join('.'));
    const value = child === undefined ? null : findLeaf(child, keys.slice(keyCount));
    if (value !== null) {
      return value;
    }
  }
  return null;
}

/** Returns the scalar at `path` as the device wrote it, or null if there is none. */
export function findJsonValue(text: string, path: string): string | null {
  const root = parseJsonNode(text);
  const keys = parseJsonPath(path);
  return root === null || keys === null ? null : findLeaf(root, keys);
}
