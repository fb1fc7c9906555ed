import { formatNumber, getRecordName, LANDSCAPE_TYPE_LABELS, type Area } from '@swardline/core';
import { DetailList } from '../components/DetailList';
import { SelectedArea } from '../map/SelectedArea';
import { AreaFigures } from './AreaFigures';
import { AreaSwatch } from './AreaSwatch';
import { Panel, type PanelProps } from './Panel';

type AreaPanelProps = Omit<PanelProps, 'title' | 'subtitle' | 'icon'> & { area: Area };

export function AreaPanel({ area, children, ...panelProps }: AreaPanelProps) {
  const rows = [
    { label: 'Landscape type', value: LANDSCAPE_TYPE_LABELS[area.landscapeType] },
    { label: 'Measured', value: area.method === 'walk' ? 'By walking with GPS' : 'On the map' },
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
