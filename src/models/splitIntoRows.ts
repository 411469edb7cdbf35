/** Splits `items` into rows of `columnCount`. The last row may be shorter. */
export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  const rows: Item[][] = [];
  for (let index = 0; index < items.length; index += columnCount) {
    rows.push(items.slice(index, index + columnCount));
  }
  return rows;
}
