/** Cuts a page from rows that were fetched with one to spare. */
export const cutPage = <Row>(rows: Row[], size: number): { page: Row[]; hasMore: boolean } => ({
  page: rows.slice(0, size),
  hasMore: rows.length > size,
});
