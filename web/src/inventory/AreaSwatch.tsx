export function AreaSwatch({ colorHex, size }: { colorHex: string; size: number }) {
  return (
    <svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <rect
        x={3}
        y={3}
        width={18}
        height={18}
        rx={5}
        fill={colorHex}
        fillOpacity={0.5}
        stroke={colorHex}
        strokeWidth={2}
      />
    </svg>
  );
}
