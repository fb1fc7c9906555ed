import { countMetersNeedingCut, findNextMeter, matchesQuery } from '@swardline/core';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { FigureGrid, FigureTile } from '../../components/FigureTile';
import { Screen } from '../../components/Screen';
import { ScreenList, ScreenScrollView } from '../../components/ScreenContent';
import { SearchBox } from '../../components/SearchBox';
import { useCurrentTimeMs } from '../../components/useCurrentTimeMs';
import { useSyncRefresh } from '../../components/useSyncRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { MeterRow } from './MeterRow';
import { METER_ICON } from './meterStyle';
import { PartialDownloadNotice } from './PartialDownloadNotice';
import { useMeterSummaries } from './useMeterSummaries';

const MIN_SEARCHABLE_METER_COUNT = 8;

export function MetersScreen({ navigation, route }: ScreenProps<'Meters'>) {
  const { projectId } = route.params;
  const summaries = useMeterSummaries();
  const nowMs = useCurrentTimeMs();
  const refreshProps = useSyncRefresh();
  const [query, setQuery] = useState('');

  const matches = summaries.filter(({ meter }) => matchesQuery(meter.label, query));
  const readTodayCount = summaries.filter((summary) => summary.isReadToday).length;
  const cutCount = countMetersNeedingCut(summaries);
  const nextMeter = findNextMeter(summaries);

  const addMeter = () => navigation.navigate('MeterForm', { projectId });

  if (summaries.length === 0) {
    return (
      <Screen title="Meters">
        <ScreenScrollView>
          <PartialDownloadNotice />
          <EmptyState
            icon={METER_ICON}
            title="No meters yet"
            hint="Add a water meter with its monthly budget to get watering advice at each reading."
          >
            <Button label="Add meter" icon="add-outline" onPress={addMeter} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      title="Meters"
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Add meter" icon="add-outline" onPress={addMeter} />
          {nextMeter && (
            <Button
              label={readTodayCount === 0 ? 'Start round' : 'Continue round'}
              onPress={() =>
                navigation.navigate('ReadingForm', { projectId, meterId: nextMeter.id })
              }
            />
          )}
        </ButtonRow>
      }
    >
      <ScreenList
        {...refreshProps}
        data={matches}
        keyExtractor={({ meter }) => meter.id}
        ListHeaderComponent={
          <>
            <PartialDownloadNotice />
            {(summaries.length >= MIN_SEARCHABLE_METER_COUNT || query !== '') && (
              <SearchBox label="Search meters" value={query} onChangeText={setQuery} />
            )}
            <FigureGrid>
              <FigureTile
                value={`${readTodayCount} of ${summaries.length}`}
                label="Done today"
                icon="checkmark-outline"
                tone="info"
              />
              <FigureTile
                value={String(cutCount)}
                label="Need a cut"
                icon="water-outline"
                tone={cutCount > 0 ? 'danger' : 'neutral'}
              />
            </FigureGrid>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No meter matches"
            hint="Check the spelling, or clear the search."
          />
        }
        renderItem={({ item }) => <MeterRow summary={item} nowMs={nowMs} />}
      />
    </Screen>
  );
}
