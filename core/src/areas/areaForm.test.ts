import { expect, test } from 'vitest';
import { areaColors, landscapeTypeColors } from '../theme';
import { areaFormSchema, getColorForLandscapeType, getDefaultAreaValues } from './areaForm';

const defaultValues = getDefaultAreaValues([]);

test('the default name skips a name that is in use', () => {
  expect(getDefaultAreaValues([{ name: 'Area 2' }]).name).toBe('Area 3');
});

test('a name of only spaces is rejected', () => {
  const { error } = areaFormSchema.safeParse({ ...defaultValues, name: '  ' });
  expect(error.issues).toMatchObject([{ path: ['name'], message: 'Enter a name' }]);
});

test('the default color follows the landscape type', () => {
  expect(getColorForLandscapeType(defaultValues, 'shrub')).toBe(landscapeTypeColors.shrub);
});

test('a chosen color survives a change of landscape type', () => {
  const values = { ...defaultValues, colorHex: areaColors.Purple };
  expect(getColorForLandscapeType(values, 'shrub')).toBe(areaColors.Purple);
});
