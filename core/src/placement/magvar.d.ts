declare module 'magvar' {
  /**
   * `declination` is in degrees east of true north. The total intensity `f` and its north (`x`),
   * east (`y`) and downward (`z`) components are in nT.
   */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm?: number,
    when?: Date,
  ): { declination: number; f: number; x: number; y: number; z: number };
}
