import {
  createLocalProjection,
  createWalkFilter,
  filterWalkFixes,
  type Fix,
  type LatLng,
} from '@swardline/core';
import type { Random } from '../../dev/random';

/** Meters east and north of the site's origin. */
export type Offset = readonly [number, number];

const SITE_PROJECTION = createLocalProjection({ lat: 33.6846, lng: -117.8265 });
const WALKING_SPEED_M_PER_S = 1.2;
const NOISE_SIGMA_M = 2;
const NOISE_CORRELATION_TIME_S = 60;
/** The 68% radius of the noise, which is what a phone reports as its accuracy. */
const REPORTED_ACCURACY_M = 3;

export function createPositions(offsets: readonly Offset[]): LatLng[] {
  return offsets.map(([x, y]) => SITE_PROJECTION.unproject({ x, y }));
}

/** Parses "0,0 30,0 30,20", the syntax of an SVG `points` attribute. */
export function parseOffsets(pointsText: string): Offset[] {
  return pointsText.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return [x, y];
  });
}

export function parsePositions(pointsText: string): LatLng[] {
  return createPositions(parseOffsets(pointsText));
}

export function parseWalkedVertices(pointsText: string) {
  return parsePositions(pointsText).map((position) => ({
    ...position,
    accuracyM: REPORTED_ACCURACY_M,
  }));
}

/** Returns the walker's offset at each second along `route`. */
export function sampleRoute(
  route: readonly Offset[],
  speedMPerS = WALKING_SPEED_M_PER_S,
): Offset[] {
  const samples: Offset[] = [];
  let distanceM = 0;
  route.slice(1).forEach(([endX, endY], index) => {
    const [startX, startY] = route[index];
    const lengthM = Math.hypot(endX - startX, endY - startY);
    for (; distanceM <= lengthM; distanceM += speedMPerS) {
      const fraction = distanceM / lengthM;
      samples.push([startX + (endX - startX) * fraction, startY + (endY - startY) * fraction]);
    }
    distanceM -= lengthM;
  });
  return samples;
}

/** Samples one lap of `outline`, then `overshootM` of a second lap. */
export function sampleLap(outline: readonly Offset[], overshootM: number): Offset[] {
  const lapSampleCount = sampleRoute([...outline, outline[0]]).length;
  const overshootSampleCount = Math.ceil(overshootM / WALKING_SPEED_M_PER_S);
  return sampleRoute([...outline, ...outline]).slice(0, lapSampleCount + overshootSampleCount);
}

/** Uses the Box-Muller transform. */
function getGaussianSample(random: Random): number {
  const radius = Math.sqrt(-2 * Math.log(1 - random.nextFloat()));
  return radius * Math.cos(2 * Math.PI * random.nextFloat());
}

/** Adds 2 m of noise to each axis of one-second `samples`, correlated as exp(-Δt / 60 s). */
function addGpsNoise(samples: readonly Offset[], random: Random): Offset[] {
  const correlation = Math.exp(-1 / NOISE_CORRELATION_TIME_S);
  const innovationSigmaM = NOISE_SIGMA_M * Math.sqrt(1 - correlation ** 2);
  let noiseM = [0, 0].map(() => NOISE_SIGMA_M * getGaussianSample(random));
  return samples.map(([x, y]) => {
    noiseM = noiseM.map(
      (axisM) => correlation * axisM + innovationSigmaM * getGaussianSample(random),
    );
    return [x + noiseM[0], y + noiseM[1]];
  });
}

/** The first fix has a `timestampMs` of 1000. */
export function createFixes(samples: readonly Offset[]): Fix[] {
  return createPositions(samples).map((position, index) => ({
    ...position,
    accuracyM: REPORTED_ACCURACY_M,
    timestampMs: (index + 1) * 1000,
  }));
}

/** Returns the vertices that auto-drop records for `samples` under GPS noise. */
export function simulateWalk(samples: readonly Offset[], random: Random) {
  const fixes = createFixes(addGpsNoise(samples, random));
  return filterWalkFixes(createWalkFilter(0), fixes, undefined).vertices;
}
