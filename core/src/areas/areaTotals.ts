import { LANDSCAPE_TYPES, type Area, type LandscapeType } from '../entities';

export interface LandscapeTotal {
  landscapeType: LandscapeType;
  areaCount: number;
  areaM2: number;
}

export function getTotalAreaM2(areas: readonly Pick<Area, 'areaM2'>[]): number {
  return areas.reduce((sumM2, area) => sumM2 + area.areaM2, 0);
}

/** Returns one total for each landscape type that occurs in `areas`. */
export function getLandscapeTotals(
  areas: readonly Pick<Area, 'landscapeType' | 'areaM2'>[],
): LandscapeTotal[] {
  return LANDSCAPE_TYPES.map((landscapeType) => {
    const typeAreas = areas.filter((area) => area.landscapeType === landscapeType);
    return { landscapeType, areaCount: typeAreas.length, areaM2: getTotalAreaM2(typeAreas) };
  }).filter((total) => total.areaCount > 0);
}
