const SCHEME = 'file://';

export const toUri = path =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const toPath = uri => decodeURIComponent(uri.replace(SCHEME, ''));

export const folderOf = path => path.slice(0, path.lastIndexOf('/'));

// iOS names the same folder /private/var/… or /var/…, depending on who asks.
const canonical = path => path.replace(/^\/private\//, '/').replace(/\/$/, '');

export const isInside = (path, folder) =>
  canonical(path).startsWith(`${canonical(folder)}/`);
