const FILE_SCHEME = 'file://';

/** Also encodes `!'*~`, since Android finds no MIME type for a URI that contains one. */
function encodeSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeSegment).join('/');
}

/** The pickers percent-encode their URIs, and the file system library does not decode them. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
