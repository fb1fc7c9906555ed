import {
  createAssetSearch,
  formatCount,
  formatNumber,
  sortByDistance,
  type AssetFilter,
} from '@swardline/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { DownloadStatus } from '../../components/DownloadStatus';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import { useSyncRefresh } from '../../components/useSyncRefresh';
import { useProjectSummary, useRecords, useSpecies } from '../../store';
import { AssetFilters } from './list/AssetFilters';
import { AssetRow } from './list/AssetRow';
import { useListPosition } from './list/useListPosition';
import { useCommonNames } from './useCommonNames';

const BLANK_FILTER: AssetFilter = { query: '' };

export function AssetListScreen() {
  const { project, isReadyOffline } = useProjectSummary();
  const assets = useRecords('asset');
  const speciesList = useSpecies();
  const commonNames = useCommonNames();
  const refreshProps = useSyncRefresh();
  const { position, sortOrigin, isOrderStale, resetSortOrigin } = useListPosition();
  const [filter, setFilter] = useState(BLANK_FILTER);
  const deferredFilter = useDeferredValue(filter);

  const searchAssets = useMemo(
    () => createAssetSearch(sortOrigin ? sortByDistance(assets, sortOrigin) : assets, speciesList),
    [assets, sortOrigin, speciesList],
  );
  const matches = useMemo(() => searchAssets(deferredFilter), [deferredFilter, searchAssets]);

  const countText =
    matches.length === assets.length
      ? formatCount(assets.length, 'asset')
      : `${formatNumber(matches.length)} of ${formatNumber(assets.length)}`;
  const isNearestFirst = sortOrigin !== null && !isOrderStale && matches.length > 1;

  const emptyState =
    assets.length === 0 ? (
      <EmptyState
        icon="location-outline"
        title="No assets yet"
        hint="Add one from the map with Tap-and-map, Drop or Throw."
      />
    ) : (
      <EmptyState icon="search-outline" title="No assets match" hint="Try fewer words or filters.">
        <Button variant="secondary" label="Show all" onPress={() => setFilter(BLANK_FILTER)} />
      </EmptyState>
    );

  return (
    <Screen
      title="Assets"
      subtitle={isNearestFirst ? `${countText}, nearest first` : countText}
      actions={
        isOrderStale && <Button variant="text" label="Sort from here" onPress={resetSortOrigin} />
      }
    >
      <ScreenList
        {...refreshProps}
        data={matches}
        windowSize={5}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <>
            {!isReadyOffline && <DownloadStatus projectId={project.id} />}
            <AssetFilters filter={filter} onChange={setFilter} />
          </>
        }
        ListEmptyComponent={isReadyOffline ? emptyState : null}
        renderItem={({ item }) => (
          <AssetRow
            asset={item}
            commonName={commonNames.get(item.attributes.speciesRefId)}
            userPosition={position}
          />
        )}
      />
    </Screen>
  );
}
