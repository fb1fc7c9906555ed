import { findNextMeter, forecastMonth, formatMonthName } from '@swardline/core';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import type { ScreenProps } from '../../navigation/routes';
import { useProject } from '../../store';
import { PartialDownloadNotice } from './PartialDownloadNotice';
import { ReadingRow } from './ReadingRow';
import { RecommendationCard } from './RecommendationCard';
import { useMeterSummaries } from './useMeterSummaries';

export function RecommendationScreen({ navigation, route }: ScreenProps<'Recommendation'>) {
  const { projectId, meterId, readingId } = route.params;
  const { timeZone } = useProject();
  const summaries = useMeterSummaries();

  const summary = summaries.find(({ meter }) => meter.id === meterId);
  const reading = summary?.readings.find(({ id }) => id === readingId);
  // Unlike the summary's forecast, this one also exists for a reading dated in an earlier month.
  const forecast = summary && forecastMonth(summary.meter, summary.readings, timeZone);
  if (!summary || !reading || !forecast)
    return <DeletedRecordScreen kind={summary ? 'reading' : 'meter'} />;

  const { meter, note } = summary;
  const nextMeter = findNextMeter(summaries, meterId);

  return (
    <Screen
      title="Reading saved"
      subtitle={meter.label}
      footer={
        <>
          {nextMeter && (
            <AppText variant="detail" numberOfLines={1} isCentered>
              Up next: {nextMeter.label}
            </AppText>
          )}
          <ButtonRow>
            <Button
              variant={nextMeter ? 'secondary' : 'primary'}
              label="All meters"
              onPress={() => navigation.popTo('Meters', { projectId })}
            />
            {nextMeter && (
              <Button
                label="Next meter"
                icon="arrow-forward-outline"
                onPress={() =>
                  navigation.replace('ReadingForm', { projectId, meterId: nextMeter.id })
                }
              />
            )}
          </ButtonRow>
        </>
      }
    >
      <ScreenScrollView>
        <PartialDownloadNotice />
        {!summary.forecast && (
          <Notice
            tone="warning"
            message={`No reading this month. This advice was for ${formatMonthName(forecast.month)}.`}
          />
        )}
        {reading !== summary.readings.at(-1) && (
          <Notice
            tone="info"
            message="This meter has a later reading, and the advice is as of that one."
          />
        )}
        {note?.warning ? <Notice tone={note.tone} message={note.warning} /> : null}
        <RecommendationCard meter={meter} forecast={forecast} />
        <ReadingRow
          summary={summary}
          reading={reading}
          onPress={() => navigation.replace('ReadingForm', route.params)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
