import {
  formatCount,
  getLandscapeTotals,
  getTotalAreaM2,
  LANDSCAPE_TYPE_LABELS,
  matchesQuery,
} from '@swardline/core';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import { SearchBox } from '../../components/SearchBox';
import { useSyncRefresh } from '../../components/useSyncRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { useRecords, useSettings } from '../../store';
import { AreaCard } from './AreaCard';
import { formatAreaSize } from './formatAreaSize';

const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

export function AreaListScreen({ navigation, route }: ScreenProps<'AreaList'>) {
  const { projectId } = route.params;
  const areas = useRecords('area');
  const { unitSystem } = useSettings();
  const refreshProps = useSyncRefresh();
  const [query, setQuery] = useState('');
  const sortedAreas = useMemo(
    () => [...areas].sort((first, second) => NAME_COLLATOR.compare(first.name, second.name)),
    [areas],
  );
  const matches = sortedAreas.filter((area) =>
    matchesQuery(`${area.name} ${LANDSCAPE_TYPE_LABELS[area.landscapeType]}`, query),
  );
  const totals = getLandscapeTotals(matches);

  const header = (
    <>
      <SearchBox label="Search by name or type" value={query} onChangeText={setQuery} />
      {totals.length > 0 && (
        <Card title={matches.length < areas.length ? 'Totals for this search' : 'Totals'}>
          {totals.map(({ landscapeType, areaCount, areaM2 }) => (
            <DetailRow
              key={landscapeType}
              label={`${LANDSCAPE_TYPE_LABELS[landscapeType]} (${areaCount})`}
              value={formatAreaSize(areaM2, unitSystem)}
            />
          ))}
          {totals.length > 1 && (
            <DetailRow
              label="All types"
              value={formatAreaSize(getTotalAreaM2(matches), unitSystem)}
            />
          )}
        </Card>
      )}
    </>
  );
  const emptyState =
    areas.length === 0 ? (
      <EmptyState
        icon={{ glyph: 'vector-polygon' }}
        title="No areas yet"
        hint="Measure a lawn or a bed by tapping its corners or walking its edge."
      />
    ) : (
      <EmptyState icon="search-outline" title="No areas match" hint="Try fewer words." />
    );

  return (
    <Screen
      title="Areas"
      subtitle={formatCount(areas.length, 'area')}
      footer={
        <Button
          icon="add-outline"
          label="Measure area"
          onPress={() => navigation.navigate('MeasureArea', { projectId })}
        />
      }
    >
      <ScreenList
        {...refreshProps}
        data={matches}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={areas.length > 0 ? header : null}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <AreaCard
            area={item}
            onPress={() => navigation.navigate('AreaDetail', { projectId, areaId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
