import { expect, test } from 'vitest';
import { getLandscapeTotals } from './areaTotals';

test('areas are totalled for each landscape type that occurs', () => {
  const areas = [
    { landscapeType: 'hardscape', areaM2: 50 },
    { landscapeType: 'turf', areaM2: 600 },
    { landscapeType: 'turf', areaM2: 400 },
  ];
  expect(getLandscapeTotals(areas)).toEqual([
    { landscapeType: 'turf', areaCount: 2, areaM2: 1000 },
    { landscapeType: 'hardscape', areaCount: 1, areaM2: 50 },
  ]);
});
