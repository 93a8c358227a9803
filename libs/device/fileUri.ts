const SCHEME = 'file://';

export const uriOfPath = (path: string) =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** Libraries answer with a percent-encoded `file://` URI or with a plain path. */
export const pathOfUri = (uri: string) =>
  uri.startsWith(SCHEME) ? decodeURIComponent(uri.slice(SCHEME.length)) : uri;
