import { describeLastReading, formatMeterScale } from '@swardline/core';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import { useCurrentTimeMs } from '../../components/useCurrentTimeMs';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store';
import { colors } from '../../theme';
import { MeterPills } from './MeterPills';
import { METER_ICON, WATER_COLOR } from './meterStyle';
import { MonthChartCard } from './MonthChartCard';
import { PartialDownloadNotice } from './PartialDownloadNotice';
import { ReadingRow } from './ReadingRow';
import { RecommendationCard } from './RecommendationCard';
import { useMeterSummary } from './useMeterSummaries';

export function MeterDetailScreen({ navigation, route }: ScreenProps<'MeterDetail'>) {
  const { projectId, meterId } = route.params;
  const summary = useMeterSummary(meterId);
  const asset = useRecord('asset', summary?.meter.assetId);
  const nowMs = useCurrentTimeMs();
  if (!summary) return <DeletedRecordScreen kind="meter" />;

  const { meter, readings, forecast } = summary;
  const focusPositions = asset && [{ lat: asset.lat, lng: asset.lng }];

  return (
    <Screen
      title="Meter"
      actions={
        <>
          {focusPositions && (
            <IconButton
              icon="map-outline"
              label="Show on map"
              onPress={() => navigation.popTo('ProjectMap', { projectId, focusPositions })}
            />
          )}
          <Button
            variant="text"
            label="Edit"
            accessibilityLabel="Edit meter"
            icon="create-outline"
            onPress={() => navigation.navigate('MeterForm', { projectId, meterId })}
          />
        </>
      }
      footer={
        <Button
          label="New reading"
          icon="add-outline"
          onPress={() => navigation.navigate('ReadingForm', { projectId, meterId })}
        />
      }
    >
      <ScreenList
        data={[...readings].reverse()}
        keyExtractor={(reading) => reading.id}
        ListHeaderComponent={
          <>
            <PartialDownloadNotice />
            <ListCard
              icon={METER_ICON}
              iconColor={WATER_COLOR}
              title={meter.label}
              lines={[formatMeterScale(meter), describeLastReading(summary, nowMs)]}
              pills={<MeterPills summary={summary} />}
            />
            {forecast && <RecommendationCard meter={meter} forecast={forecast} />}
            {forecast && <MonthChartCard summary={summary} forecast={forecast} />}
            {readings.length > 0 && (
              <AppText
                role="heading"
                aria-level={2}
                variant="bodyStrong"
                color={colors.primaryDark}
              >
                History
              </AppText>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="water-outline"
            title="Take a first reading"
            hint="It sets the baseline. Advice starts with the second one."
          />
        }
        renderItem={({ item }) => (
          <ReadingRow
            summary={summary}
            reading={item}
            onPress={() =>
              navigation.navigate('ReadingForm', { projectId, meterId, readingId: item.id })
            }
          />
        )}
      />
    </Screen>
  );
}
