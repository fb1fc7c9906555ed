import { expect, test } from 'vitest';
import { getMapScale } from './mapScale';

test.each([
  [1, 'metric', '50 m', 50],
  [25, 'metric', '2 km', 80],
  [1, 'imperial', '200 ft', 60.96],
  [25, 'imperial', '1 mi', 64.37],
])('at %d m a dp the %s bar is %s', (metersPerDp, unitSystem, label, widthDp) => {
  expect(getMapScale(metersPerDp, unitSystem)).toEqual({ label, widthDp: expect.closeTo(widthDp) });
});
