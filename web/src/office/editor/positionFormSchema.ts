import { latLngSchema, type LatLng } from '@swardline/core';
import { z } from 'zod';

const MAX_TEXT_LENGTH = 80;
const FORMAT_MESSAGE = 'Enter a latitude and a longitude, like 34.0522, -118.2437';

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
/** Captures the sign, degrees, minutes, seconds and hemisphere. Only the degrees are required. */
const ANGLE = new RegExp(
  String.raw`^([-−+]?)${NUMBER}(?:°\s*(?:${NUMBER}['′’]\s*(?:${NUMBER}["″”])?)?)?\s*([NSEW]?)$`,
);
const SINGLE_NUMBER = new RegExp(`^[-−+]?${NUMBER}$`);
const SEPARATOR = /\s*[,;]\s*|\s+/g;

/** `hemispheres` holds the positive and the negative letter: "NS" or "EW". */
function parseAngleDeg(text: string, hemispheres: string): number | null {
  const match = ANGLE.exec(text);
  if (!match) return null;
  const [, sign, degreesText, minutesText, secondsText, hemisphere = ''] = match;
  const [degrees = 0, minutes = 0, seconds = 0] = [degreesText, minutesText, secondsText].map(
    (numberText = '0') => Number(numberText.replace(',', '.')),
  );
  if (!hemispheres.includes(hemisphere) || minutes >= 60 || seconds >= 60) return null;
  const isNegative = sign === '-' || sign === '−' || hemisphere === hemispheres[1];
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** A comma can be a separator or a decimal mark, so every possible split is tried. */
function getInterpretations(text: string): LatLng[] {
  const pairText = text.replace(/[()]/g, '').trim().toUpperCase();
  if (SINGLE_NUMBER.test(pairText)) return [];
  return [...pairText.matchAll(SEPARATOR)].flatMap((separator) => {
    const lat = parseAngleDeg(pairText.slice(0, separator.index), 'NS');
    const lng = parseAngleDeg(pairText.slice(separator.index + separator[0].length), 'EW');
    return lat === null || lng === null ? [] : { lat, lng };
  });
}

const positionTextSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, FORMAT_MESSAGE)
  .transform(getInterpretations)
  .refine((positions) => positions.length === 1, FORMAT_MESSAGE)
  .transform(([position]) => position)
  .pipe(
    z.custom<LatLng>(
      (position) => latLngSchema.safeParse(position).success,
      'Put the latitude (up to 90) first, then the longitude (up to 180)',
    ),
  );

/** Parses `position` from decimal degrees, or from degrees, minutes and seconds. */
export const positionFormSchema = z.object({ position: positionTextSchema });
