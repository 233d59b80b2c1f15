import { type Content, type Html, markup } from './html';

/** A `figure` is right-aligned, and neither it nor a `date` wraps. `wide` takes the spare width. */
export type CellStyle = 'text' | 'wide' | 'date' | 'figure';

export interface Column<Row> {
  title: string;
  style: CellStyle;
  cell: (row: Row) => Content;
  /** For the row that closes the table. */
  total?: Content;
}

/** A column that does not apply is `false`. */
export function columnsOf<Row>(
  ...columns: (Column<Row> | false)[]
): Column<Row>[] {
  return columns.filter(column => column !== false);
}

export function tableRows<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
): Html {
  const cellsOf = (row: Row): Html[] =>
    columns.map(
      ({ style, cell }) => markup`<td class="${style}">${cell(row)}</td>`,
    );
  return markup`${rows.map(row => markup`<tr>${cellsOf(row)}</tr>`)}`;
}

/** Totals are an ordinary last row, as a `tfoot` would be printed on every page. */
export function tableAround<Row>(
  columns: readonly Column<Row>[],
  rows: Content,
): Html {
  const titles = columns.map(
    ({ style, title }) => markup`<th class="${style}">${title}</th>`,
  );
  const totals =
    columns.some(column => column.total) &&
    markup`<tr class="total">${columns.map(({ style, total }) => markup`<td class="${style}">${total}</td>`)}</tr>`;
  return markup`<table><thead><tr>${titles}</tr></thead><tbody>${rows}${totals}</tbody></table>`;
}

export function table<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
): Html {
  return tableAround(columns, tableRows(columns, rows));
}
