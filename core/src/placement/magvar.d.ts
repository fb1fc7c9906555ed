declare module 'magvar' {
  /** `declination` is in degrees east of true north, and the total intensity `f` in nT. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; f: number };
}
