import { z } from 'zod';
import { MAX_THROW_DISTANCE_M, MIN_THROW_DISTANCE_M } from '../entities';
import {
  convertToDisplayLength,
  convertToStoredLength,
  getLengthSymbol,
  numberTextSchema,
  type UnitSystem,
} from '../units';

const BEARING_MESSAGE = 'Enter a bearing from 0 to 360°';

/** Rounds inwards, so that both printed limits are valid input. */
export function formatThrowDistanceRange(unitSystem: UnitSystem): string {
  const minDistance = convertToDisplayLength(MIN_THROW_DISTANCE_M, 'm', unitSystem);
  const maxDistance = convertToDisplayLength(MAX_THROW_DISTANCE_M, 'm', unitSystem);
  return `${Math.ceil(minDistance * 10) / 10} to ${Math.floor(maxDistance)}`;
}

/** Parses the typed bearing, and the distance typed in the units of `unitSystem`. */
export function createThrowFormSchema(unitSystem: UnitSystem) {
  const distanceMessage = `Enter ${formatThrowDistanceRange(unitSystem)} ${getLengthSymbol('m', unitSystem)}`;
  return z
    .object({
      bearing: numberTextSchema.pipe(z.number(BEARING_MESSAGE).min(0).max(360)),
      distance: numberTextSchema
        .pipe(z.number(distanceMessage))
        .transform((distance) => convertToStoredLength(distance, 'm', unitSystem))
        .pipe(z.number(distanceMessage).min(MIN_THROW_DISTANCE_M).max(MAX_THROW_DISTANCE_M)),
    })
    .transform(({ bearing, distance }) => ({ bearingDeg: bearing % 360, distanceM: distance }));
}

export type ThrowFormValues = z.input<ReturnType<typeof createThrowFormSchema>>;
