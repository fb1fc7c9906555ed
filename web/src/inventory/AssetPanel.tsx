import {
  ASSET_TYPE_INFO,
  formatPosition,
  getAssetName,
  getAttributeRows,
  describePlacement,
  type Asset,
} from '@swardline/core';
import { DetailList } from '../components/DetailList';
import { useUnitSystem } from '../components/UnitSwitch';
import { SelectedPin } from '../map/SelectedPin';
import { AssetPin } from './AssetPin';
import { Panel, type PanelProps } from './Panel';

type AssetPanelProps = Omit<PanelProps, 'title' | 'subtitle' | 'icon'> & { asset: Asset };

/** Shows the fields of `asset` that a share link may reveal. The office adds the rest as children. */
export function AssetPanel({ asset, children, ...panelProps }: AssetPanelProps) {
  const unitSystem = useUnitSystem();
  const rows = [
    ...getAttributeRows(asset, unitSystem).map(({ label, text }) => ({ label, value: text })),
    { label: 'Position', value: formatPosition(asset) },
    { label: 'Placement', value: describePlacement(asset, unitSystem) },
  ];

  return (
    <Panel
      title={getAssetName(asset)}
      subtitle={ASSET_TYPE_INFO[asset.type].label}
      icon={<AssetPin type={asset.type} size={40} />}
      {...panelProps}
    >
      <SelectedPin type={asset.type} position={asset} />
      <DetailList rows={rows} />
      {children}
    </Panel>
  );
}
