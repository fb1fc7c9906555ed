import { zodResolver } from '@hookform/resolvers/zod';
import {
  areaFormSchema,
  createAreaGeometry,
  createShapeEditor,
  canUndoEdit,
  getColorForLandscapeType,
  getDefaultAreaValues,
  getShapeVertices,
  LANDSCAPE_TYPE_OPTIONS,
  measureArea,
  type Area,
  type AreaFormValues,
  type LandscapeType,
} from '@swardline/core';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { TextField } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useMap } from '../../map/MapProvider';
import { revealPositions } from '../../map/viewport';
import { useRecords } from '../records/RecordsLayout';
import { useRecordEditor } from '../records/useRecordEditor';
import { ColorField } from './ColorField';
import { FormPanel } from './FormPanel';
import { ShapeField } from './ShapeField';

/** `area` is absent for a new area. */
export function AreaForm({ area }: { area?: Area }) {
  const map = useMap();
  const areas = useRecords().area.items;
  const editor = useRecordEditor('area', area);
  const [shape, setShape] = useState(() => createShapeEditor(area ? getShapeVertices(area) : []));
  const measurement = useMemo(() => measureArea(shape.vertices), [shape.vertices]);
  const initialValues = area ?? getDefaultAreaValues(areas);
  const form = useForm({
    resolver: zodResolver(areaFormSchema),
    defaultValues: {
      name: initialValues.name,
      landscapeType: initialValues.landscapeType,
      colorHex: initialValues.colorHex,
    },
  });
  const { errors, isDirty, isSubmitted } = form.formState;
  const [landscapeType, colorHex] = useWatch({
    control: form.control,
    name: ['landscapeType', 'colorHex'],
  });

  useEffect(
    () => revealPositions(map, editor.baseRecord?.vertices ?? []),
    [map, editor.baseRecord],
  );

  function setColor(nextColorHex: string) {
    form.setValue('colorHex', nextColorHex, { shouldDirty: true });
  }

  function setLandscapeType(nextType: LandscapeType) {
    setColor(getColorForLandscapeType(form.getValues(), nextType));
    form.setValue('landscapeType', nextType, { shouldDirty: true });
  }

  async function saveArea(values: AreaFormValues) {
    if (!measurement.ok) return null;
    return editor.saveFields({ ...values, ...createAreaGeometry(shape.vertices, measurement) });
  }

  return (
    <FormPanel
      kind="area"
      form={form}
      editor={editor}
      isDirty={isDirty || canUndoEdit(shape)}
      onSave={saveArea}
    >
      <ShapeField
        shape={shape}
        measurement={measurement}
        colorHex={colorHex}
        isDrawing={!area}
        isSubmitted={isSubmitted}
        onChange={setShape}
      />
      <TextField label="Name" error={errors.name?.message} {...form.register('name')} />
      <fieldset>
        <legend>Landscape type</legend>
        <SegmentedControl
          label="Landscape type"
          options={LANDSCAPE_TYPE_OPTIONS}
          value={landscapeType}
          onChange={setLandscapeType}
        />
      </fieldset>
      <ColorField colorHex={colorHex} onChange={setColor} />
    </FormPanel>
  );
}
