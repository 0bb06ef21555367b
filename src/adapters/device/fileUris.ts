const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** The pickers percent-encode their URIs, and the file system library does not decode them. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
