import { expect, test } from 'vitest';
import areaCases from '../../../test/cases/area.json';
import { measureArea } from './measureArea';

const validCases = areaCases.filter((areaCase) => areaCase.expect.ok);
const invalidCases = areaCases.filter((areaCase) => !areaCase.expect.ok);

test.each(validCases)('measureArea matches the reference: $name', (areaCase) => {
  expect(measureArea(areaCase.vertices)).toEqual({
    ok: true,
    areaM2: expect.closeTo(areaCase.expect.areaM2, 3),
    perimeterM: expect.closeTo(areaCase.expect.perimeterM, 3),
  });
});

test.each(invalidCases)('measureArea rejects: $name', (areaCase) => {
  expect(measureArea(areaCase.vertices)).toMatchObject(areaCase.expect);
});
