import { expect, test } from 'vitest';
import { createThrowFormSchema } from './throwForm';

function getMessages(values, unitSystem = 'metric') {
  return createThrowFormSchema(unitSystem)
    .safeParse({ bearingDeg: '90', distanceM: '20', ...values })
    .error?.issues.map((issue) => issue.message);
}

test('accepts decimal commas and stray spaces', () => {
  const values = createThrowFormSchema('metric').parse({ bearingDeg: ' 90,1', distanceM: '12,5 ' });
  expect(values).toEqual({ bearingDeg: 90.1, distanceM: 12.5 });
});

test('converts feet to metres', () => {
  const values = createThrowFormSchema('imperial').parse({ bearingDeg: '0', distanceM: '100' });
  expect(values.distanceM).toBe(30.48);
});

test('normalizes a bearing of 360 to 0', () => {
  const values = createThrowFormSchema('metric').parse({ bearingDeg: '360', distanceM: '1' });
  expect(values.bearingDeg).toBe(0);
});

test.each(['', '-1', '361'])('rejects the bearing "%s"', (text) => {
  expect(getMessages({ bearingDeg: text })).toEqual(['Enter a bearing from 0 to 360°']);
});

test.each(['', '0.9', '200.1'])('rejects the distance "%s" m', (text) => {
  expect(getMessages({ distanceM: text })).toEqual(['Use 1 to 200']);
});

test.each(['3', '657'])('rejects the distance "%s" ft with the range in feet', (text) => {
  expect(getMessages({ distanceM: text }, 'imperial')).toEqual(['Use 3.3 to 656']);
});
