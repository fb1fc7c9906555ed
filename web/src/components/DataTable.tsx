import { formatNumber } from '@swardline/core';
import { useState, type ReactNode } from 'react';
import { IoChevronBackOutline, IoChevronForwardOutline } from 'react-icons/io5';
import { IconButton } from './Button';
import styles from './DataTable.module.css';

const PAGE_ROW_COUNT = 50;

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  isNumeric?: boolean;
  /** A CSS length. Columns without one share the remaining width. */
  width?: string;
}

interface DataTableProps<Row> {
  /** The screen-reader name of the table. */
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  /** Renders the buttons at the end of a row. */
  renderActions?: (row: Row) => ReactNode;
}

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  renderActions,
}: DataTableProps<Row>) {
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const lastPageIndex = Math.max(0, Math.ceil(rows.length / PAGE_ROW_COUNT) - 1);
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const startIndex = pageIndex * PAGE_ROW_COUNT;
  const pageRows = rows.slice(startIndex, startIndex + PAGE_ROW_COUNT);

  return (
    <div className={styles.container}>
      <table aria-label={label} className={styles.table}>
        <thead>
          <tr>
            {columns.map(({ header, isNumeric, width }) => (
              <th
                key={header}
                scope="col"
                style={{ width }}
                className={isNumeric ? styles.numeric : undefined}
              >
                {header}
              </th>
            ))}
            {renderActions && (
              <th scope="col">
                <span className="visually-hidden">Actions</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody>
          {pageRows.map((row) => (
            <tr key={getRowKey(row)}>
              {columns.map(({ header, isNumeric, renderCell }) => (
                <td key={header} className={isNumeric ? styles.numeric : undefined}>
                  {renderCell(row)}
                </td>
              ))}
              {renderActions && (
                <td>
                  <div className={styles.actions}>{renderActions(row)}</div>
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
      {lastPageIndex > 0 && (
        <div className={styles.pagination}>
          {formatNumber(startIndex + 1)}–{formatNumber(startIndex + pageRows.length)} of{' '}
          {formatNumber(rows.length)}
          <IconButton
            label="Previous page"
            icon={IoChevronBackOutline}
            disabled={pageIndex === 0}
            onClick={() => setRequestedPageIndex(pageIndex - 1)}
          />
          <IconButton
            label="Next page"
            icon={IoChevronForwardOutline}
            disabled={pageIndex === lastPageIndex}
            onClick={() => setRequestedPageIndex(pageIndex + 1)}
          />
        </div>
      )}
    </div>
  );
}
