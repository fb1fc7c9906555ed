import {
  formatAreaUncertainty,
  formatNumber,
  getRecordName,
  LANDSCAPE_TYPE_LABELS,
  type Area,
  type UnitSystem,
} from '@swardline/core';
import { DetailList } from '../components/DetailList';
import { useUnitSystem } from '../components/UnitSwitch';
import { SelectedArea } from '../map/SelectedArea';
import { AreaFigures } from './AreaFigures';
import { AreaSwatch } from './AreaSwatch';
import { Panel, type PanelProps } from './Panel';

type AreaPanelProps = Omit<PanelProps, 'title' | 'subtitle' | 'icon'> & { area: Area };

function describeMethod(area: Area, unitSystem: UnitSystem): string {
  const method = area.method === 'walk' ? 'By walking with GPS' : 'On the map';
  const uncertainty = formatAreaUncertainty(area, unitSystem);
  return uncertainty ? `${method}, ${uncertainty}` : method;
}

export function AreaPanel({ area, children, ...panelProps }: AreaPanelProps) {
  const unitSystem = useUnitSystem();
  const rows = [
    { label: 'Landscape type', value: LANDSCAPE_TYPE_LABELS[area.landscapeType] },
    { label: 'Measured', value: describeMethod(area, unitSystem) },
    { label: 'Vertices', value: formatNumber(area.vertices.length) },
  ];

  return (
    <Panel
      title={getRecordName({ kind: 'area', record: area })}
      subtitle="Area"
      icon={<AreaSwatch colorHex={area.colorHex} size={40} />}
      {...panelProps}
    >
      <SelectedArea area={area} />
      <AreaFigures size={area} />
      <DetailList rows={rows} />
      {children}
    </Panel>
  );
}
