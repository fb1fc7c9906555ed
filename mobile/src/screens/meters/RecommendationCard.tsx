import { useNavigation } from '@react-navigation/native';
import { formatProjectDay, getAdvice, type Meter, type MonthForecast } from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusPill } from '../../components/StatusPill';
import { useProject } from '../../store';
import { spacing, tones } from '../../theme';
import { BudgetBar } from './BudgetBar';

export function RecommendationCard({ meter, forecast }: { meter: Meter; forecast: MonthForecast }) {
  const navigation = useNavigation();
  const { timeZone } = useProject();
  const advice = getAdvice(forecast, meter.unit, timeZone);
  const { badge, headline, secondLine, footnote } = advice;
  const color = tones[badge.tone].foreground;

  function openBudgets() {
    navigation.navigate('MeterForm', {
      projectId: meter.projectId,
      meterId: meter.id,
      budgetMonth: forecast.month,
    });
  }

  return (
    <Card style={[styles.card, { borderColor: color }]}>
      <View style={styles.header}>
        <StatusPill {...badge} />
        <AppText variant="detail">
          As of {formatProjectDay(forecast.latestReadAtMs, timeZone)}
        </AppText>
      </View>
      <View style={styles.lines}>
        <AppText role="heading" aria-level={2} variant="heading" color={color}>
          {headline}
        </AppText>
        {secondLine ? <AppText>{secondLine}</AppText> : null}
      </View>
      <BudgetBar advice={advice} budget={forecast.budget} unit={meter.unit} />
      {footnote ? <AppText variant="detail">{footnote}</AppText> : null}
      {forecast.status === 'no_budget' && (
        <Button variant="secondary" label="Set a budget" onPress={openBudgets} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  lines: { gap: spacing.xs },
});
