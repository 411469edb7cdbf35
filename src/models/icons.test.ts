import { DEFAULT_ICON_KEY } from './ActionButton';
import { listIconNames, resolveIconName, searchIcons } from './icons';

it.each(['icon-from-an-older-set', 'constructor', ''])(
  'resolves "%s" to the generic icon',
  (key) => {
    expect(resolveIconName(key)).toBe(DEFAULT_ICON_KEY);
  },
);

it('lists the whole icon set', () => {
  expect(listIconNames()).toHaveLength(7448);
});

it.each([
  { query: 'Door', expectedName: 'door' },
  { query: 'open garage', expectedName: 'garage-open' },
  { query: 'mdi:garage-variant', expectedName: 'garage-variant' },
])('finds $expectedName first for "$query"', ({ query, expectedName }) => {
  expect(searchIcons(listIconNames(), query)[0]).toBe(expectedName);
});
