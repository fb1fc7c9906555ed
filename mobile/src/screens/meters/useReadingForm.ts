import { zodResolver } from '@hookform/resolvers/zod';
import {
  createEmptyReadingValues,
  createReadingFormSchema,
  createStoredRecommendation,
  getReadingFormValues,
  sortReadings,
  type Meter,
  type Reading,
  type ReadingEntry,
} from '@swardline/core';
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { usePhotoList, usePhotoListActions } from '../../components/photos/usePhotoList';
import { usePorts } from '../../device/PortsContext';
import {
  useChildRecords,
  useCorrectedClock,
  useLocalValue,
  useLocalValueActions,
  usePhotoActions,
  useProject,
  useRecordActions,
} from '../../store';
import { defineReadingDraft } from './readingDraft';

function findIdenticalReading(readings: readonly Reading[], entry: ReadingEntry) {
  return readings.find(({ value, readAt }) => value === entry.value && readAt === entry.readAt);
}

/** The state and storage of the form that corrects `reading`, or without it adds a reading. */
export function useReadingForm(meter: Meter, reading: Reading | undefined) {
  const { ids } = usePorts();
  const { timeZone } = useProject();
  const clock = useCorrectedClock();
  const { saveRecord } = useRecordActions();
  const { attachPhotos } = usePhotoActions();
  const { getDraftPhotos, removeDraftPhotos } = usePhotoListActions();

  const draftId = reading?.id ?? meter.id;
  const draftDefinition = useMemo(() => defineReadingDraft(draftId), [draftId]);
  const draft = useLocalValue(draftDefinition);
  const { setValue: setDraft } = useLocalValueActions(draftDefinition);
  const [isRestored] = useState(draft !== null);
  const [openedVersion] = useState(draft?.openedVersion ?? reading ?? null);
  const hasNewPhoto = usePhotoList(draftId).some(({ id }) => id !== openedVersion?.photoId);

  const meterReadings = useChildRecords('reading', meter.id);
  const otherReadings = useMemo(
    () => sortReadings(meterReadings.filter(({ id }) => id !== draftId)),
    [meterReadings, draftId],
  );
  const context = { meter, otherReadings, timeZone };
  const schema = useMemo(
    () => createReadingFormSchema(otherReadings, clock.getTimeMs),
    [otherReadings, clock],
  );
  const [defaultValues] = useState(() => {
    if (draft) return draft.values;
    if (reading) return getReadingFormValues(reading, otherReadings);
    return createEmptyReadingValues(clock.getTimeMs());
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const nextDraft = values.value === '' ? null : { values: { ...values }, openedVersion };
          // After a failed write the form keeps its values, and Save reports the failure.
          setDraft(nextDraft).catch(() => undefined);
        },
      }),
    [form, openedVersion, setDraft],
  );

  async function clearDraft() {
    await setDraft(null);
    await removeDraftPhotos(await getDraftPhotos(draftId));
  }

  /** Resolves to the reading's id once it is stored. */
  async function saveReading(entry: ReadingEntry): Promise<string> {
    // A save that was interrupted before it cleared the draft is completed, not duplicated.
    const storedCopy = openedVersion ? undefined : findIdenticalReading(otherReadings, entry);
    const baseVersion = storedCopy ?? openedVersion;
    const id = baseVersion?.id ?? ids.createUuid();
    const photos = await getDraftPhotos(draftId);
    const photoId = photos[0]?.id ?? baseVersion?.photoId ?? null;
    const recommendation = createStoredRecommendation(id, entry, context);
    const fields = storedCopy ?? { ...entry, id, meterId: meter.id, recommendation };

    await saveRecord('reading', { ...fields, photoId }, baseVersion);
    await attachPhotos(photos, { readingId: id });
    await clearDraft();
    return id;
  }

  return {
    form,
    schema,
    context,
    draftId,
    hasChanges: draft !== null || hasNewPhoto,
    isRestored,
    saveReading,
    clearDraft,
  };
}

export type ReadingFormState = ReturnType<typeof useReadingForm>;
