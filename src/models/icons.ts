import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { DEFAULT_ICON_KEY } from './ActionButton';

export type IconName = keyof typeof glyphMap;

/** Returns the generic icon for a key that the set lacks, such as one from another version. */
export function resolveIconName(iconKey: string): IconName {
  return Object.hasOwn(glyphMap, iconKey) ? (iconKey as IconName) : DEFAULT_ICON_KEY;
}

export function getIconCodePoint(iconKey: string): number {
  return glyphMap[resolveIconName(iconKey)];
}

export function listIconNames(): IconName[] {
  return Object.keys(glyphMap) as IconName[];
}

/** "garage-variant" becomes "Garage variant". */
export function formatIconName(name: IconName): string {
  return name.charAt(0).toUpperCase() + name.slice(1).replaceAll('-', ' ');
}

/** Returns the names that contain every word of `query`, those that start with it first. */
export function searchIcons(names: IconName[], query: string): IconName[] {
  // Home Assistant users know these icons as "mdi:garage".
  const words = query
    .toLowerCase()
    .trim()
    .replace(/^mdi:/, '')
    .split(/[\s_-]+/);
  const prefix = words.join('-');
  const matches = words.reduce(
    (candidates, word) => candidates.filter((name) => name.includes(word)),
    names,
  );
  return [
    ...matches.filter((name) => name.startsWith(prefix)),
    ...matches.filter((name) => !name.startsWith(prefix)),
  ];
}
