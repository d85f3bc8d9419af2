import licenses from '@/assets/data/licenses.json';
import { dependencies } from '@/package.json';
import { collectLicenses } from '@/scripts/licenses/collectLicenses';

const libraryNames = licenses.libraries.map(({ name }) => name);

it('bundles the output of npm run licenses:generate for the installed packages', () => {
  expect(licenses).toEqual(collectLicenses());
});

it('lists every direct dependency except the development client', () => {
  expect(Object.keys(dependencies).filter((name) => !libraryNames.includes(name))).toEqual([
    'expo-dev-client',
  ]);
});

it('lists no library with an unknown or copyleft licence', () => {
  expect(licenses.libraries.filter(({ license }) => /UNKNOWN|GPL|MPL/.test(license))).toEqual([]);
});
