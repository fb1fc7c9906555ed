import { zodResolver } from '@hookform/resolvers/zod';
import {
  areaFormSchema,
  getColorForLandscapeType,
  isAreaTooNarrow,
  LANDSCAPE_TYPE_OPTIONS,
  LIMITS,
  type AreaFormValues,
  type AreaGeometry,
  type LandscapeType,
} from '@swardline/core';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../components/useAsyncAction';
import { usePorts } from '../../device/PortsContext';
import { useSettings } from '../../store';
import { ColorField } from './ColorField';
import { formatAreaSize } from './formatAreaSize';
import { NarrowStripNotice } from './NarrowStripNotice';

interface AreaFormProps {
  title: string;
  geometry: AreaGeometry;
  form: UseFormReturn<AreaFormValues>;
  /** Resolves once the area is stored. A rejection is shown, and the form stays open. */
  onSave: (values: AreaFormValues) => Promise<void>;
}

export function useAreaForm({ name, landscapeType, colorHex }: AreaFormValues) {
  return useForm({
    defaultValues: { name, landscapeType, colorHex },
    resolver: zodResolver(areaFormSchema),
  });
}

export function AreaForm({ title, geometry, form, onSave }: AreaFormProps) {
  const { control, getValues, setValue, handleSubmit } = form;
  const { haptics } = usePorts();
  const { unitSystem } = useSettings();
  const showToast = useToast();
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const [landscapeType, colorHex] = useWatch({ control, name: ['landscapeType', 'colorHex'] });

  function selectColor(nextColorHex: string) {
    setValue('colorHex', nextColorHex, { shouldDirty: true });
  }

  function selectLandscapeType(nextType: LandscapeType) {
    selectColor(getColorForLandscapeType(getValues(), nextType));
    setValue('landscapeType', nextType, { shouldDirty: true });
  }

  async function saveArea(values: AreaFormValues) {
    await onSave(values);
    haptics.playSuccess();
    showToast(`Saved ${values.name}`);
  }

  const footer = (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button label="Save" isBusy={isBusy} onPress={() => runAction(handleSubmit(saveArea))} />
    </>
  );
  return (
    <Screen title={title} subtitle={formatAreaSize(geometry.areaM2, unitSystem)} footer={footer}>
      <ScreenScrollView>
        {isAreaTooNarrow(geometry) && <NarrowStripNotice />}
        <Card title="Details">
          <FormTextField
            control={control}
            name="name"
            label="Name"
            maxLength={LIMITS.nameLength}
            enterKeyHint="done"
            selectTextOnFocus
          />
          <ChoiceField
            label="Landscape type"
            options={LANDSCAPE_TYPE_OPTIONS}
            value={landscapeType}
            onChange={selectLandscapeType}
          />
          <ColorField value={colorHex} onChange={selectColor} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
