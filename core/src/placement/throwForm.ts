import { z } from 'zod';
import { MAX_THROW_DISTANCE_M, MIN_THROW_DISTANCE_M } from '../entities';
import { normalizeBearingDeg } from '../geo';
import {
  convertToDisplayLength,
  convertToStoredLength,
  numberTextSchema,
  type UnitSystem,
} from '../units';

/** Rounds the limits inwards, so that both printed values are valid input. */
function createDistanceMessage(unitSystem: UnitSystem): string {
  const minDistance = convertToDisplayLength(MIN_THROW_DISTANCE_M, 'm', unitSystem);
  const maxDistance = convertToDisplayLength(MAX_THROW_DISTANCE_M, 'm', unitSystem);
  return `Use ${Math.ceil(minDistance * 10) / 10} to ${Math.floor(maxDistance)}`;
}

/** The fields are named for their parsed values: `distanceM` is typed in the user's units. */
export function createThrowFormSchema(unitSystem: UnitSystem) {
  const distanceMessage = createDistanceMessage(unitSystem);
  return z.object({
    bearingDeg: numberTextSchema
      .pipe(z.number('Enter a bearing from 0 to 360°').min(0).max(360))
      .transform(normalizeBearingDeg),
    distanceM: numberTextSchema
      .pipe(z.number(distanceMessage))
      .transform((distance) => convertToStoredLength(distance, 'm', unitSystem))
      .pipe(z.number(distanceMessage).min(MIN_THROW_DISTANCE_M).max(MAX_THROW_DISTANCE_M)),
  });
}
