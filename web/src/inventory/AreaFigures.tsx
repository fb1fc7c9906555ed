import { formatArea, formatLandArea, formatLength, type Area } from '@swardline/core';
import { IoResizeOutline, IoShapesOutline } from 'react-icons/io5';
import { FigureGrid, FigureTile } from '../components/FigureTile';
import { useUnitSystem } from '../components/UnitSwitch';

export function AreaFigures({ size }: { size: Pick<Area, 'areaM2' | 'perimeterM'> }) {
  const unitSystem = useUnitSystem();
  return (
    <FigureGrid>
      <FigureTile
        label={`Area · ${formatLandArea(size.areaM2, unitSystem)}`}
        value={formatArea(size.areaM2, unitSystem)}
        icon={IoShapesOutline}
      />
      <FigureTile
        label="Perimeter"
        value={formatLength(size.perimeterM, 'm', unitSystem)}
        icon={IoResizeOutline}
        tone="secondary"
      />
    </FigureGrid>
  );
}
