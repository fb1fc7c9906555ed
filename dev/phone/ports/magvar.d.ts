declare module 'magvar' {
  /** Today's north (`x`), east (`y`) and downward (`z`) components, in nT. */
  export function magneticField(
    latitude: number,
    longitude: number,
  ): { x: number; y: number; z: number };
}
