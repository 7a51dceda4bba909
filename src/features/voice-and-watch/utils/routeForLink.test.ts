import fc from 'fast-check';

import { routeForLink } from './routeForLink';

it.each([
  ['stampfold://', '/'],
  ['stampfold://scan', '/scan'],
  ['stampfold:///scan/', '/scan'],
  ['STAMPFOLD:scan#top', '/scan'],
  ['stampfold://document/4b1e-77', '/document/4b1e-77'],
  ['stampfold://expiry?person=Zo%C3%AB&type=id_card', '/expiry?person=Zo%C3%AB&type=id_card'],
  ['stampfold://expiry?q=Trinidad %26 Tobago', '/expiry?q=Trinidad+%26+Tobago'],
])('takes %s to %s', (link, route) => {
  expect(routeForLink(link)).toBe(route);
});

it('takes the development client’s own address to the Wallet', () => {
  const link = 'exp+stampfold://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081';

  expect(routeForLink(link)).toBe('/');
});

it('keeps the last of a repeated parameter, so that no screen is handed a list', () => {
  expect(routeForLink('stampfold://expiry?type=visa&type=passport')).toBe('/expiry?type=passport');
});

it('drops the parameters that would instruct the navigator', () => {
  expect(routeForLink('stampfold://settings?screen=x&state=y&params=z')).toBe('/settings');
});

it('refuses a link of more than 1,000 characters', () => {
  expect(routeForLink(`stampfold://expiry?q=${'a'.repeat(1000)}`)).toBe('/not-found');
});

it('gives a plain path inside the app for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (path, query) => {
      for (const link of [path, `stampfold://${query}`, `stampfold://expiry?${query}${path}`]) {
        expect(routeForLink(link)).toMatch(/^\/(?!\/)[\w/-]*(\?[\w%&=+*.-]+)?$/);
      }
    }),
  );
});
