import { useVirtualizer } from '@tanstack/react-virtual';
import { useMemo, useRef, useState } from 'react';
import { IoArrowDownOutline, IoArrowUpOutline } from 'react-icons/io5';
import { sortRows, type SortDirection, type SortValue } from '../data/rows';
import type { Column } from './DataTable';
import styles from './VirtualTable.module.css';

const ROW_HEIGHT_PX = 48;

export interface SortableColumn<Row> extends Column<Row> {
  getSortValue: (row: Row) => SortValue;
  /** Hidden on a narrow screen. */
  isSecondary?: boolean;
}

interface VirtualTableProps<Row> {
  label: string;
  /** Must keep its identity between renders, or every render sorts again. */
  columns: readonly SortableColumn<Row>[];
  rows: readonly Row[];
  onRowClick: (row: Row) => void;
}

/** A sortable table that mounts only the visible rows. */
export function VirtualTable<Row extends { id: string }>({
  label,
  columns,
  rows,
  onRowClick,
}: VirtualTableProps<Row>) {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [sortIndex, setSortIndex] = useState(0);
  const [direction, setDirection] = useState<SortDirection>('ascending');
  const sortColumn = columns[sortIndex];
  const sortedRows = useMemo(
    () => (sortColumn ? sortRows(rows, sortColumn.getSortValue, direction) : rows),
    [rows, sortColumn, direction],
  );
  // eslint-disable-next-line react-hooks/incompatible-library -- The build does not use React Compiler.
  const virtualizer = useVirtualizer({
    count: sortedRows.length,
    getScrollElement: () => scrollerRef.current,
    estimateSize: () => ROW_HEIGHT_PX,
    overscan: 8,
  });
  const virtualItems = virtualizer.getVirtualItems();
  const startIndex = virtualItems[0]?.index ?? 0;
  const SortIcon = direction === 'ascending' ? IoArrowUpOutline : IoArrowDownOutline;

  function sortByColumn(columnIndex: number) {
    setDirection(
      columnIndex === sortIndex && direction === 'ascending' ? 'descending' : 'ascending',
    );
    setSortIndex(columnIndex);
    virtualizer.scrollToOffset(0);
  }

  function getCellProps({ isNumeric, isSecondary }: SortableColumn<Row>) {
    return { 'data-numeric': isNumeric, 'data-secondary': isSecondary };
  }

  return (
    <div ref={scrollerRef} className={styles.scroller}>
      <div
        style={{
          height: virtualizer.getTotalSize() + ROW_HEIGHT_PX,
          paddingTop: startIndex * ROW_HEIGHT_PX,
        }}
      >
        <table aria-label={label} aria-rowcount={sortedRows.length + 1} className={styles.table}>
          <thead>
            <tr aria-rowindex={1}>
              {columns.map((column, columnIndex) => (
                <th
                  key={column.header}
                  scope="col"
                  aria-sort={column === sortColumn ? direction : undefined}
                  style={{ width: column.width }}
                  {...getCellProps(column)}
                >
                  <button type="button" onClick={() => sortByColumn(columnIndex)}>
                    {column.header}
                    {column === sortColumn && <SortIcon aria-hidden />}
                  </button>
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {sortedRows.slice(startIndex, startIndex + virtualItems.length).map((row, offset) => (
              <tr
                key={row.id}
                aria-rowindex={startIndex + offset + 2}
                style={{ height: ROW_HEIGHT_PX }}
                onClick={() => onRowClick(row)}
              >
                {columns.map((column, columnIndex) => (
                  <td key={column.header} {...getCellProps(column)}>
                    {/* The button makes the row focusable, and its click bubbles to the row. */}
                    {columnIndex === 0 ? (
                      <button type="button">{column.renderCell(row)}</button>
                    ) : (
                      column.renderCell(row)
                    )}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </div>
  );
}
