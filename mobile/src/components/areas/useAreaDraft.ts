import { areaSchema, latLngSchema } from '@swardline/core';
import { useMemo } from 'react';
import { z } from 'zod';
import { usePorts } from '../../device/PortsContext';
import { useLocalValue, useLocalValueActions } from '../../store';

const areaDraftSchema = z.object({
  areaId: z.string(),
  method: areaSchema.shape.method,
  vertices: z.array(latLngSchema.extend({ accuracyM: z.number().optional() })).readonly(),
  /** Auto-drop has applied every fix up to this time to `vertices`. */
  lastFixTimestampMs: z.number().nullable(),
  /** The unvalidated input of the area form, or null until the user changes it. */
  formValues: areaSchema
    .pick({ landscapeType: true, colorHex: true })
    .extend({ name: z.string() })
    .nullable(),
});
export type AreaDraft = z.infer<typeof areaDraftSchema>;

const AREA_DRAFT = { key: 'areaDraft', schema: areaDraftSchema };

/** Returns the open project's new, unsaved area. */
export function useAreaDraft(): AreaDraft | null {
  return useLocalValue(AREA_DRAFT);
}

/** A write takes effect at once. Its promise resolves once it is stored, and rejects if not. */
export function useAreaDraftActions() {
  const { ids } = usePorts();
  const { getValue, setValue } = useLocalValueActions(AREA_DRAFT);

  return useMemo(() => {
    /** Returns an empty draft when none is stored. */
    function getDraft(): AreaDraft {
      return (
        getValue() ?? {
          areaId: ids.createUuid(),
          method: 'tap',
          vertices: [],
          lastFixTimestampMs: null,
          formValues: null,
        }
      );
    }

    return {
      getDraft,
      updateDraft: (changes: Partial<AreaDraft>) => setValue({ ...getDraft(), ...changes }),
      removeDraft: () => setValue(null),
    };
  }, [getValue, ids, setValue]);
}
