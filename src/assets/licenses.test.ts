import { dependencies } from '../../package.json';
import licenses from './licenses.json';

it('credits every runtime dependency', () => {
  const creditedNames = licenses.components.map(({ name }) => name);

  expect(creditedNames).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

it('holds the text of every credited license', () => {
  const licenseIds = new Set(licenses.components.map(({ license }) => license));

  expect(new Set(Object.keys(licenses.texts))).toEqual(licenseIds);
});
