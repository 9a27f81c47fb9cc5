/** The rows that fit, with the current one second where possible, so that most show what is next. */
export function getVisibleRows<Row>(rows: Row[], currentIndex: number, maxRowCount: number): Row[] {
  const leadingRowCount = maxRowCount > 2 ? 1 : 0;
  const startIndex = Math.max(
    0,
    Math.min(currentIndex - leadingRowCount, rows.length - maxRowCount),
  );
  return rows.slice(startIndex, startIndex + maxRowCount);
}
