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
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { IoChevronBackOutline, IoChevronForwardOutline } from 'react-icons/io5';
import { Button, IconButton } from '../../components/Button';
import { TextField } from '../../components/Field';
import { Row } from '../../components/Layout';
import styles from './BudgetFields.module.css';

interface BudgetFieldsProps {
  form: UseFormReturn<MeterFormValues, unknown, MeterFields>;
  startMonth: string;
}

export function BudgetFields({ form, startMonth }: BudgetFieldsProps) {
  const { control, register, setValue, trigger } = form;
  const { errors } = useFormState({ control });
  const [unit, texts] = useWatch({ control, name: ['unit', 'budgets'] });
  const [yearOffset, setYearOffset] = useState(0);
  const [lastEditedIndex, setLastEditedIndex] = useState(0);

  const page = getBudgetPage(startMonth, yearOffset);
  const sourceMonth = page.months[lastEditedIndex] ?? startMonth;

  function renderFillButton(label: string, changes: BudgetTexts) {
    return (
      <Button
        variant="secondary"
        label={label}
        disabled={!Object.values(changes).some(Boolean)}
        onClick={() =>
          setValue('budgets', { ...texts, ...changes }, { shouldDirty: true, shouldValidate: true })
        }
      />
    );
  }

  /** An invalid field must stay on screen, or its error would block Save unseen. */
  async function changePage(yearCount: number) {
    if (await trigger('budgets')) setYearOffset(yearOffset + yearCount);
  }

  return (
    <>
      <Row justify="space-between">
        <h3>Monthly budgets</h3>
        <Row>
          <IconButton
            label="Earlier months"
            icon={IoChevronBackOutline}
            disabled={!page.hasEarlierPage}
            onClick={() => changePage(-1)}
          />
          {page.title}
          <IconButton
            label="Later months"
            icon={IoChevronForwardOutline}
            disabled={!page.hasLaterPage}
            onClick={() => changePage(1)}
          />
        </Row>
      </Row>
      <div className={styles.months}>
        {page.months.map((month, index) => (
          <TextField
            key={month}
            label={`${formatMonth(month)} (${METER_UNIT_SYMBOLS[unit]})`}
            placeholder="No budget"
            inputMode="decimal"
            error={errors.budgets?.[month]?.message}
            onInput={() => setLastEditedIndex(index)}
            {...register(`budgets.${month}`)}
          />
        ))}
      </div>
      <Row>
        {renderFillButton(
          `Same as ${formatMonth(sourceMonth)} for the next months`,
          getRepeatedBudgets(texts, page, sourceMonth),
        )}
        {renderFillButton('Copy last year', getLastYearBudgets(texts, page))}
      </Row>
    </>
  );
}
