import { describe, expect, test } from 'vitest';
import cases from '../../../test/cases/water.json';
import { recommend } from './recommend';

describe('recommend', () => {
  test.each(cases)('$name', ({ meter, readings, timeZone, expect: expected }) => {
    expect(recommend(meter, readings, timeZone)).toMatchObject({
      ...expected,
      projected: expected.projected === null ? null : expect.closeTo(expected.projected, 8),
    });
  });
});
