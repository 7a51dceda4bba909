const LONGEST_LINK = 1000;
const NO_SUCH_ROUTE = '/not-found';
const DEV_CLIENT_PATH = 'expo-development-client';

// An optional scheme, a path of plain words, and an optional query and fragment.
const LINK = /^(?:[a-z][a-z\d+.-]*:)?([a-z\d/-]*)(?:\?([^#]*))?(?:#.*)?$/i;

// The navigator takes these as its own instructions, and trusts their shape.
const NAVIGATOR_PARAMETER = /^(screen|params|state|initial|path|pop|merge|__.*)$/;

/** The route for an address from outside. Any app or web page can send one, so none is trusted. */
export function routeForLink(link: string): string {
  const parts = link.length <= LONGEST_LINK ? LINK.exec(link) : null;
  if (!parts) return NO_SUCH_ROUTE;

  const [, slashedPath, query = ''] = parts;
  const path = slashedPath.split('/').filter(Boolean).join('/');
  // A development build is opened with its bundle's address, which it has loaded by now.
  if (path === DEV_CLIENT_PATH) return '/';

  const parameters = new URLSearchParams();
  new URLSearchParams(query).forEach((value, name) => {
    if (!NAVIGATOR_PARAMETER.test(name)) parameters.set(name, value);
  });
  const search = parameters.toString();
  return search === '' ? `/${path}` : `/${path}?${search}`;
}
