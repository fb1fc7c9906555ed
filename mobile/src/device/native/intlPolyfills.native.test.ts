import './intlPolyfills';
import { expect, test } from '@jest/globals';
import { recommend } from '@swardline/core';
import cases from '../../../../test/cases/water.json';

test("the polyfill replaces the engine's DateTimeFormat", () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test.each(cases)('with the polyfill: $name', ({ meter, readings, timeZone, expect: expected }) => {
  const projected = expected.projected === null ? null : expect.closeTo(expected.projected, 8);
  expect(recommend(meter, readings, timeZone)).toMatchObject({ ...expected, projected });
});
