const SCHEME = 'file://';

export const isFileUri = (address: string): boolean =>
  address.startsWith(SCHEME);

export const toPath = (address: string): string =>
  isFileUri(address)
    ? decodeURIComponent(address.slice(SCHEME.length))
    : address;

export const toFileUri = (address: string): string =>
  isFileUri(address) ? address : SCHEME + encodeURI(address);
