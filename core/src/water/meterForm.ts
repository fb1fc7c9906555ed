import { z } from 'zod';
import { getAssetName } from '../assets';
import {
  MAX_METER_MULTIPLIER,
  MAX_METER_VALUE,
  meterSchema,
  type Asset,
  type Budget,
  type Meter,
} from '../entities';
import { formatNumber, formatNumberInput, numberTextSchema } from '../units';
import { getBudgetTexts } from './budgets';
import { formatVolume, TYPED_DECIMAL_COUNT } from './volume';

const EXAMPLE_VOLUME = 100;

export const MULTIPLIER_HINT = 'For a dial marked ×100, enter 100.';

const multiplierTextSchema = numberTextSchema.pipe(
  z
    .number('Enter the multiplier, or 1 if the dial has none')
    .positive('The multiplier must be above 0')
    .max(MAX_METER_MULTIPLIER, `Use ${formatNumber(MAX_METER_MULTIPLIER)} or less`),
);

const budgetTextSchema = numberTextSchema.pipe(
  z
    .number()
    .nonnegative('A budget cannot be negative')
    .max(MAX_METER_VALUE, 'This budget has too many digits')
    .nullable(),
);

function listBudgets(volumesByMonth: Record<string, number | null>): Budget[] {
  return Object.entries(volumesByMonth)
    .flatMap(([month, volume]) => (volume === null ? [] : [{ month, volume }]))
    .sort((first, second) => (first.month < second.month ? -1 : 1));
}

const meterFieldsSchema = z.object({
  label: meterSchema.shape.label,
  unit: meterSchema.shape.unit,
  /** Blank for a meter that is not on the map. */
  assetId: z.string().transform((assetId) => assetId || null),
  multiplier: multiplierTextSchema,
  budgetPeriod: meterSchema.shape.budgetPeriod,
  budgets: z.record(z.string(), budgetTextSchema).transform(listBudgets),
});
export type MeterFormValues = z.input<typeof meterFieldsSchema>;
export type MeterFields = z.output<typeof meterFieldsSchema>;

/** No budget is set in thousandths of a gallon or cubic foot, so there "30,000" is unambiguous. */
function removeThousandsCommas(values: MeterFormValues): MeterFormValues {
  if (values.unit !== 'gallons' && values.unit !== 'cubic_feet') return values;
  const entries = Object.entries(values.budgets).map(
    ([month, text]) => [month, text.trim().replace(/^([1-9]\d{0,2}),(\d{3})$/, '$1$2')] as const,
  );
  return { ...values, budgets: Object.fromEntries(entries) };
}

export const meterFormSchema = z.transform(removeThousandsCommas).pipe(meterFieldsSchema);

export const NEW_METER_FIELDS: MeterFields = {
  label: '',
  unit: 'gallons',
  assetId: null,
  multiplier: 1,
  budgetPeriod: 'monthly',
  budgets: [],
};

export function getMeterFormValues(meter: MeterFields, startMonth: string): MeterFormValues {
  return {
    label: meter.label,
    unit: meter.unit,
    assetId: meter.assetId ?? '',
    multiplier: formatNumberInput(meter.multiplier, TYPED_DECIMAL_COUNT),
    budgets: getBudgetTexts(meter.budgets, startMonth),
  };
}

/** Returns the meter assets that no meter other than `meterId` is linked to. */
export function getMeterAssetOptions(
  assets: readonly Asset[],
  meters: readonly Meter[],
  meterId: string | undefined,
): { value: string; label: string }[] {
  const linkedAssetIds = new Set(
    meters.filter(({ id }) => id !== meterId).map(({ assetId }) => assetId),
  );
  return assets
    .filter((asset) => asset.type === 'meter' && !linkedAssetIds.has(asset.id))
    .map((asset) => ({ value: asset.id, label: getAssetName(asset) }));
}

/** Describes what saving `values` does to the past readings of `meter`, or returns null. */
export function describeScaleChanges(
  meter: Pick<Meter, 'unit' | 'multiplier'>,
  values: Pick<MeterFormValues, 'unit' | 'multiplier'>,
): string | null {
  const messages: string[] = [];
  if (values.unit !== meter.unit) {
    const before = formatVolume(EXAMPLE_VOLUME, meter.unit);
    const after = formatVolume(EXAMPLE_VOLUME, values.unit);
    messages.push(
      `Past readings and budgets keep their numbers and are not converted: ${before} becomes ${after}.`,
    );
  }
  const multiplier = multiplierTextSchema.safeParse(values.multiplier).data;
  if (multiplier !== undefined && multiplier !== meter.multiplier) {
    const before = formatVolume(EXAMPLE_VOLUME * meter.multiplier, values.unit);
    const after = formatVolume(EXAMPLE_VOLUME * multiplier, values.unit);
    messages.push(
      `All past use is recalculated with the new multiplier: ${before} becomes ${after}. Budgets stay as they are.`,
    );
  }
  return messages.join(' ') || null;
}
