import {
  createAssetSearch,
  formatCount,
  formatLandArea,
  getTotalAreaM2,
  LANDSCAPE_TYPE_LABELS,
  type Area,
  type Asset,
  type Species,
} from '@swardline/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { IoLocationOutline } from 'react-icons/io5';
import { EmptyState, NoMatchesState } from '../components/EmptyState';
import { SearchBox } from '../components/SearchBox';
import { SegmentedControl } from '../components/SegmentedControl';
import { Spinner } from '../components/Spinner';
import { useUnitSystem } from '../components/UnitSwitch';
import { VirtualTable } from '../components/VirtualTable';
import { filterRows } from '../data/rows';
import type { Selection } from '../map/FeaturePicker';
import { createAreaColumns, createAssetColumns } from './columns';
import styles from './InventoryTables.module.css';

const KIND_OPTIONS = [
  { value: 'asset', label: 'Assets' },
  { value: 'area', label: 'Areas' },
] as const;

interface InventoryTablesProps {
  assets: readonly Asset[];
  areas: readonly Area[];
  /** Lets the search match common names. */
  speciesList?: readonly Species[];
  isComplete: boolean;
  onSelect: (selection: Selection) => void;
}

export function InventoryTables({
  assets,
  areas,
  speciesList,
  isComplete,
  onSelect,
}: InventoryTablesProps) {
  const unitSystem = useUnitSystem();
  const [kind, setKind] = useState<Selection['kind']>('asset');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);

  // Sorting newly loaded assets runs in a later task than drawing them on the map.
  const listedAssets = useDeferredValue(assets);
  const assetColumns = useMemo(() => createAssetColumns(unitSystem), [unitSystem]);
  const areaColumns = useMemo(() => createAreaColumns(unitSystem), [unitSystem]);
  const searchAssets = useMemo(
    () => createAssetSearch(listedAssets, speciesList),
    [listedAssets, speciesList],
  );
  const assetRows = useMemo(() => searchAssets({ query }), [searchAssets, query]);
  const areaRows = useMemo(
    () =>
      filterRows(areas, query, (area) => [area.name, LANDSCAPE_TYPE_LABELS[area.landscapeType]]),
    [areas, query],
  );
  const rowCount = (kind === 'asset' ? assetRows : areaRows).length;

  function renderTable() {
    if (rowCount === 0 && query) return <NoMatchesState />;
    if (rowCount === 0) {
      return (
        <EmptyState
          icon={IoLocationOutline}
          title={`No ${kind}s yet`}
          hint="They appear here as soon as they are mapped."
        />
      );
    }
    const selectRow = ({ id }: Asset | Area) => onSelect({ kind, id });
    return kind === 'asset' ? (
      <VirtualTable
        key={kind}
        label="Assets"
        columns={assetColumns}
        rows={assetRows}
        onRowClick={selectRow}
      />
    ) : (
      <VirtualTable
        key={kind}
        label="Areas"
        columns={areaColumns}
        rows={areaRows}
        onRowClick={selectRow}
      />
    );
  }

  return (
    <>
      <div className={styles.toolbar}>
        <SegmentedControl label="Table" options={KIND_OPTIONS} value={kind} onChange={setKind} />
        <SearchBox label={`Search ${kind}s`} value={searchText} onChange={setSearchText} />
      </div>
      {renderTable()}
      <p className={styles.footer}>
        <span>{formatCount(rowCount, kind)}</span>
        {kind === 'area' && rowCount > 0 && (
          <span>{formatLandArea(getTotalAreaM2(areaRows), unitSystem)} in total</span>
        )}
        {!isComplete && (
          <span role="status">
            <Spinner size={10} /> Loading more…
          </span>
        )}
      </p>
    </>
  );
}
