/** Serializing a page blocks the event loop, so pages are small. */
export const EXPORT_PAGE_SIZE = 100;

/** Keyset pagination: unlike a cursor, it holds no database connection during a slow download. */
export async function* iteratePages<Row>(
  listPage: (lastRow?: Row) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let page: Row[] = [];
  do {
    page = await listPage(page.at(-1));
    yield page;
  } while (page.length === EXPORT_PAGE_SIZE);
}
