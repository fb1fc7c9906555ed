import {
  formatArea,
  formatAreaUncertainty,
  formatDateTime,
  formatLandArea,
  formatNumber,
  getAuthorName,
  isAreaTooNarrow,
  type Area,
} from '@swardline/core';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { DetailRow } from '../../components/DetailRow';
import { FigureGrid, FigureTile } from '../../components/FigureTile';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { useProject, useRecord, useRecordActions, useSettings } from '../../store';
import { AreaCard } from './AreaCard';
import { formatPerimeter } from './formatAreaSize';
import { NarrowStripNotice } from './NarrowStripNotice';

const METHOD_LABELS = { tap: 'Tapped on the map', walk: 'Walked with GPS' } as const;

export function AreaDetailScreen({ navigation, route }: ScreenProps<'AreaDetail'>) {
  const { projectId, areaId } = route.params;
  const project = useProject();
  const area = useRecord('area', areaId);
  const { unitSystem } = useSettings();
  const { deleteRecord } = useRecordActions();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { runAction, errorMessage } = useAsyncAction();
  if (!area) return <DeletedRecordScreen kind="area" />;

  const uncertaintyText = formatAreaUncertainty(area, unitSystem);

  async function confirmDeletion(record: Area) {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${record.name}?`,
      message: 'It is removed for everyone. The assets inside it stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecord('area', record);
    showToast(`Deleted ${record.name}`);
    navigation.goBack();
  }

  function showOnMap({ vertices }: Area) {
    navigation.popTo('ProjectMap', { projectId, focusPositions: [...vertices] });
  }

  return (
    <Screen
      title="Area"
      actions={
        <IconButton icon="map-outline" label="Show on map" onPress={() => showOnMap(area)} />
      }
    >
      <ScreenScrollView>
        <AreaCard area={area} />
        <ButtonRow>
          <Button
            icon="create-outline"
            label="Edit"
            onPress={() => navigation.navigate('AreaForm', { projectId, areaId })}
          />
          <Button
            variant="secondary"
            icon={{ glyph: 'vector-polyline-edit' }}
            label="Edit shape"
            onPress={() => navigation.navigate('MeasureArea', { projectId, areaId })}
          />
        </ButtonRow>
        <FigureGrid>
          <FigureTile
            icon={{ glyph: 'vector-polygon' }}
            label={formatLandArea(area.areaM2, unitSystem)}
            value={formatArea(area.areaM2, unitSystem)}
          />
          <FigureTile
            tone="secondary"
            icon={{ glyph: 'ruler' }}
            label="Perimeter"
            value={formatPerimeter(area.perimeterM, unitSystem)}
          />
        </FigureGrid>
        {isAreaTooNarrow(area) && <NarrowStripNotice />}
        <Card title="Measurement">
          <DetailRow label="Method" value={METHOD_LABELS[area.method]} />
          {uncertaintyText ? <DetailRow label="Rough GPS error" value={uncertaintyText} /> : null}
          <DetailRow label="Vertices" value={formatNumber(area.vertices.length)} />
          <DetailRow label="Measured by" value={getAuthorName(project, area.createdBy)} />
          <DetailRow label="Last changed" value={formatDateTime(new Date(area.updatedAt))} />
        </Card>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete"
          onPress={() => runAction(() => confirmDeletion(area))}
        />
      </ScreenScrollView>
    </Screen>
  );
}
