import type { ReactNode } from 'react';

export interface Column<Row> {
  heading: string;
  renderCell(row: Row): ReactNode;
  /** For amounts and buttons. */
  isRightAligned?: boolean;
}

export interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  /** Makes the first cell a button whose target covers the row. */
  onOpen?(row: Row): void;
}

function getCellClasses({ isRightAligned }: Pick<Column<unknown>, 'isRightAligned'>): string {
  return `px-4 py-2.5 ${isRightAligned ? 'text-right whitespace-nowrap tabular-nums has-[button]:py-1' : 'max-w-md text-left wrap-break-word'}`;
}

export function Table<Row extends { id: string }>({
  label,
  columns,
  rows,
  onOpen,
}: TableProps<Row>): ReactNode {
  return (
    <table aria-label={label} className="w-full min-w-full sm:max-lg:w-max">
      <thead className="max-sm:hidden">
        <tr className="bg-fill/60">
          {columns.map((column) => (
            <th key={column.heading} scope="col" className={`caption ${getCellClasses(column)}`}>
              {column.heading}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr
            key={row.id}
            className={`border-t max-sm:block max-sm:py-2 max-sm:first:border-t-0 ${onOpen ? 'relative hover:bg-fill/60' : ''}`}
          >
            {columns.map((column, index) => (
              <td
                key={column.heading}
                data-heading={column.heading}
                className={`${getCellClasses(column)} stacked-cell`}
              >
                {onOpen && index === 0 ? (
                  <button
                    type="button"
                    onClick={() => onOpen(row)}
                    className="block text-left font-semibold wrap-anywhere after:absolute after:inset-0"
                  >
                    {column.renderCell(row)}
                  </button>
                ) : (
                  column.renderCell(row)
                )}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
