import {
  formatMonth,
  getBudgetPage,
  getLastYearBudgets,
  getRepeatedBudgets,
  METER_UNIT_SYMBOLS,
  type BudgetTexts,
  type MeterFields,
  type MeterFormValues,
} from '@swardline/core';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme';

const REPEAT_ICON = 'arrow-down-outline';

interface BudgetFieldsProps {
  form: UseFormReturn<MeterFormValues, unknown, MeterFields>;
  /** The first month of the first page shown. */
  startMonth: string;
  shouldAutoFocus: boolean;
}

export function BudgetFields({ form, startMonth, shouldAutoFocus }: BudgetFieldsProps) {
  const [yearOffset, setYearOffset] = useState(0);
  const [unit, texts] = useWatch({ control: form.control, name: ['unit', 'budgets'] });
  const page = getBudgetPage(startMonth, yearOffset);
  const lastYearBudgets = getLastYearBudgets(texts, page);

  function setBudgets(changes: BudgetTexts) {
    form.setValue('budgets', { ...texts, ...changes }, { shouldDirty: true });
    void form.trigger('budgets');
  }

  const repeatBudget = (month: string) => setBudgets(getRepeatedBudgets(texts, page, month));

  /** An invalid field must stay on screen, or its error would block Save unseen. */
  async function changePage(yearCount: number) {
    if (await form.trigger('budgets', { shouldFocus: true })) setYearOffset(yearOffset + yearCount);
  }

  return (
    <Card title="Monthly budgets">
      <View style={styles.pager}>
        <IconButton
          variant="tinted"
          icon="chevron-back-outline"
          label="Earlier months"
          disabled={!page.hasEarlierPage}
          onPress={() => void changePage(-1)}
        />
        <AppText variant="label" isCentered style={styles.pageTitle}>
          {page.title}
        </AppText>
        <IconButton
          variant="tinted"
          icon="chevron-forward-outline"
          label="Later months"
          disabled={!page.hasLaterPage}
          onPress={() => void changePage(1)}
        />
      </View>
      {Object.keys(lastYearBudgets).length > 0 && (
        <Button
          variant="secondary"
          label="Copy last year"
          icon="copy-outline"
          onPress={() => setBudgets(lastYearBudgets)}
        />
      )}
      {page.months.map((month, index) => (
        <View key={month} style={styles.month}>
          <FormTextField
            control={form.control}
            name={`budgets.${month}`}
            label={formatMonth(month)}
            unit={METER_UNIT_SYMBOLS[unit]}
            placeholder="No budget"
            inputMode="decimal"
            autoFocus={shouldAutoFocus && month === startMonth}
            trailing={
              index > 0 &&
              index < page.months.length - 1 &&
              texts[month] !== '' && (
                <IconButton
                  icon={REPEAT_ICON}
                  label={`Same for the months after ${formatMonth(month)}`}
                  onPress={() => repeatBudget(month)}
                />
              )
            }
          />
          {index === 0 && (
            <Button
              variant="secondary"
              label="Same for the next months"
              icon={REPEAT_ICON}
              disabled={texts[month] === ''}
              onPress={() => repeatBudget(month)}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  pageTitle: { flex: 1 },
  month: { gap: spacing.sm },
});
