import { getAttributeRows, type Asset, type AttributeKey } from '@swardline/core';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { FigureGrid, FigureTile } from '../../../components/FigureTile';
import type { IconName } from '../../../components/Icon';
import { useSettings } from '../../../store';

const FIGURE_ICONS: Partial<Record<AttributeKey, IconName>> = {
  dbhCm: { glyph: 'diameter-outline' },
  heightM: { glyph: 'arrow-expand-vertical' },
  canopyM: { glyph: 'arrow-expand-horizontal' },
  recommendedWork: 'construct-outline',
};

/** The identity block shows these. */
const IDENTITY_KEYS: AttributeKey[] = ['speciesName', 'condition', 'risk'];

/** The recorded attributes, as figure tiles or rows, and the notes. */
export function AssetFacts({ asset }: { asset: Asset }) {
  const { unitSystem } = useSettings();
  const rows = getAttributeRows(asset, unitSystem);
  const tiles = rows.flatMap(({ key, label, text }) => {
    const icon = FIGURE_ICONS[key];
    return icon ? <FigureTile key={key} label={label} value={text} icon={icon} /> : [];
  });
  const otherRows = rows.filter(({ key }) => !FIGURE_ICONS[key] && !IDENTITY_KEYS.includes(key));

  return (
    <>
      {tiles.length > 0 && <FigureGrid>{tiles}</FigureGrid>}
      {otherRows.length > 0 && (
        <Card title="Details">
          {otherRows.map(({ key, label, text }) => (
            <DetailRow key={key} label={label} value={text} />
          ))}
        </Card>
      )}
      {asset.notes !== '' && (
        <Card title="Notes">
          <AppText selectable>{asset.notes}</AppText>
        </Card>
      )}
    </>
  );
}
