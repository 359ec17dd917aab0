// Android cannot read a stored value past about 2 MB. A page of this many rows
// stays below that, even with every text field full.
const PAGE_SIZE = 200;

const intoPages = rows =>
  Array.from({ length: Math.ceil(rows.length / PAGE_SIZE) }, (_, page) =>
    rows.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE),
  );

const holdSameRows = (page, other) =>
  page.length === other?.length && page.every((row, at) => row === other[at]);

/** The phone's copy of one list. Saves must not overlap. */
export const createSavedList = shelf => {
  let written = [];

  return {
    /** Resolves to the rows, or to null if the list was never saved. */
    load: async () => {
      const { pageCount, ...pages } = await shelf.readAll();
      return pageCount === undefined
        ? null
        : Array.from({ length: pageCount }, (_, page) => pages[page]).flat();
    },

    /** Writes only the pages that changed, unless the copy was cleared away. */
    save: async rows => {
      const countBefore = await shelf.read('pageCount');
      const onShelf = countBefore ? written : [];
      const pages = intoPages(rows);
      const changed = [...pages.entries()].filter(
        ([at, page]) => !holdSameRows(page, onShelf[at]),
      );
      await shelf.write({
        ...Object.fromEntries(changed),
        pageCount: pages.length,
      });
      written = pages;
      if (pages.length < countBefore) {
        await shelf.removeWhere(name => Number(name) >= pages.length);
      }
    },
  };
};
