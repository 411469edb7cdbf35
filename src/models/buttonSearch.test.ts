import { createButton } from '../../test/builders';
import { buildSearchIndex, searchButtons } from './buttonSearch';

const searchIndex = buildSearchIndex([
  createButton({ label: 'Küche Licht', url: 'http://plug.example/secret' }),
  createButton({ label: 'Straße', url: 'http://admin:hunter2@gate.example:8080/' }),
]);

it.each([
  {
    name: 'ignores case and accents in the label',
    query: 'KUCHE',
    expectedLabels: ['Küche Licht'],
  },
  { name: 'ignores accents in the query', query: 'lícht', expectedLabels: ['Küche Licht'] },
  { name: 'treats ß as ss', query: 'strasse', expectedLabels: ['Straße'] },
  { name: 'matches the host', query: 'gate.ex', expectedLabels: ['Straße'] },
  { name: 'matches words in any order', query: ' licht plug ', expectedLabels: ['Küche Licht'] },
  { name: 'does not match the path', query: 'secret', expectedLabels: [] },
  { name: 'does not match the password', query: 'hunter2', expectedLabels: [] },
  {
    name: 'returns all buttons for an empty query',
    query: '',
    expectedLabels: ['Küche Licht', 'Straße'],
  },
])('$name', ({ query, expectedLabels }) => {
  expect(searchButtons(searchIndex, query).map(({ label }) => label)).toEqual(expectedLabels);
});
