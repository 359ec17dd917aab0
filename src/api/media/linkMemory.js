// A link from the server is good for at least 15 minutes.
const REMEMBERED_MS = 10 * 60_000;
const LINKS_KEPT = 500;

/** Remembers what `fetchLinks(user, key)` gives, for the person who asked. */
export const createLinkMemory = fetchLinks => {
  const entries = new Map();

  const isUsable = (entry, user) =>
    entry?.userId === user.uid &&
    Math.abs(Date.now() - entry.askedAt) < REMEMBERED_MS;

  const ask = (user, key) => {
    const links = fetchLinks(user, key);
    links.catch(() => entries.get(key)?.links === links && entries.delete(key));
    entries.delete(key);
    entries.set(key, { links, userId: user.uid, askedAt: Date.now() });
    if (entries.size > LINKS_KEPT) {
      entries.delete(entries.keys().next().value);
    }
    return links;
  };

  return {
    get: (user, key) => {
      const entry = entries.get(key);
      return isUsable(entry, user) ? entry.links : ask(user, key);
    },
    forget: key => entries.delete(key),
  };
};
