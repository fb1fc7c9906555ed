import {
  areaColors,
  createAreaGeometry,
  landscapeTypeColors,
  measureArea,
  type LandscapeType,
} from '@swardline/core';
import { createArc, createRectangle, getPosition, type SitePoint } from './siteGeometry';

interface AreaPlan {
  name: string;
  landscapeType: LandscapeType;
  colorHex?: string;
  outline: SitePoint[];
}

const PLAZA_CENTER: SitePoint = [0, 0];

const AREA_PLANS: AreaPlan[] = [
  {
    name: 'Plaza',
    landscapeType: 'hardscape',
    colorHex: areaColors.Brown,
    outline: createArc(PLAZA_CENTER, 18, 0, 345, 24),
  },
  {
    name: 'North walk',
    landscapeType: 'hardscape',
    colorHex: areaColors.Brown,
    outline: createRectangle([-3, 18], [3, 84]),
  },
  {
    name: 'South walk',
    landscapeType: 'hardscape',
    colorHex: areaColors.Brown,
    outline: createRectangle([-3, -52], [3, -18]),
  },
  {
    name: 'West walk',
    landscapeType: 'hardscape',
    colorHex: areaColors.Brown,
    outline: createRectangle([-84, -3], [-18, 3]),
  },
  {
    name: 'East walk',
    landscapeType: 'hardscape',
    colorHex: areaColors.Brown,
    outline: createRectangle([18, -3], [84, 3]),
  },
  {
    name: 'Great lawn',
    landscapeType: 'turf',
    outline: [
      ...createArc(PLAZA_CENTER, 21, 166, 104),
      [-5, 82],
      ...createArc([-58, 56], 26, 90, 180),
      [-84, 5],
    ],
  },
  {
    name: 'Picnic lawn',
    landscapeType: 'turf',
    outline: [
      ...createArc(PLAZA_CENTER, 21, 76, 14),
      [84, 5],
      ...createArc([84, 82], 38, 270, 180),
      [5, 82],
    ],
  },
  {
    name: 'Oak meadow',
    landscapeType: 'native',
    outline: [...createArc([84, 82], 36, 180, 270), [84, 82]],
  },
  {
    name: 'Creek buffer',
    landscapeType: 'native',
    outline: [
      [-84, 84],
      [84, 84],
      [84, 100],
      [45, 108],
      [5, 102],
      [-40, 110],
      [-84, 103],
    ],
  },
  {
    name: 'Sage garden',
    landscapeType: 'shrub',
    outline: [...createArc(PLAZA_CENTER, 21, 256, 194), [-84, -5], [-84, -50], [-5, -50]],
  },
  {
    name: 'Entry lawn',
    landscapeType: 'turf',
    outline: [...createArc(PLAZA_CENTER, 21, 346, 284), [5, -50], [84, -50], [84, -5]],
  },
  { name: 'Parking', landscapeType: 'hardscape', outline: createRectangle([-84, -94], [84, -52]) },
  {
    name: 'Street hedge',
    landscapeType: 'shrub',
    outline: createRectangle([-84, -106], [84, -96]),
  },
];

export function createDemoAreas() {
  return AREA_PLANS.map(({ outline, ...fields }) => {
    const vertices = outline.map(getPosition);
    const measurement = measureArea(vertices);
    if (!measurement.ok)
      throw new Error(`The outline of "${fields.name}" is invalid: ${measurement.reason}`);
    return {
      colorHex: landscapeTypeColors[fields.landscapeType],
      ...fields,
      ...createAreaGeometry(vertices, measurement),
    };
  });
}
