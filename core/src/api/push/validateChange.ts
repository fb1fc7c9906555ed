import { z } from 'zod';
import { validateRecord, type TaggedRecord } from '../../entities';
import { measureArea, SHAPE_ERROR_MESSAGES } from '../../geo';
import { pushChangeSchema, type PushRejection } from '../schemas/sync';

/** Allows for the error that remains after a phone has corrected its clock. */
const READING_CLOCK_TOLERANCE_MS = 10 * 60_000;

const recordIdSchema = z.object({ record: z.object({ id: z.string() }) });

export type ValidChange = TaggedRecord & {
  baseUpdatedAt: string | null;
  /** The client's editId, or one derived from the record's stamp and content. */
  editId: string;
  replacedEditIds: string[];
};

export function createRejection(
  id: string,
  code: PushRejection['code'],
  message: string,
): PushRejection {
  return { id, status: 'rejected', code, message };
}

export function formatValidationError({ issues }: z.ZodError): string {
  const [issue] = issues;
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

/** Parses one element of a push, and replaces an area's size with the size of its vertices. */
export function validateChange(
  input: unknown,
  nowMs: number,
  hashContent: (json: string) => string,
): ValidChange | PushRejection {
  function createInvalidRecordResult(message: string): PushRejection {
    const id = recordIdSchema.safeParse(input).data?.record.id ?? '';
    return createRejection(id, 'invalid_record', message);
  }

  const envelope = pushChangeSchema.safeParse(input);
  if (!envelope.success) {
    return createInvalidRecordResult(formatValidationError(envelope.error));
  }
  const { kind, baseUpdatedAt, editId, replacedEditIds } = envelope.data;
  const validation = validateRecord(kind, envelope.data.record);
  if (!validation.ok) {
    return createInvalidRecordResult(validation.message);
  }
  const { record } = validation;
  // The compiler cannot correlate `kind` with the schema that it selected.
  const change = {
    kind,
    record,
    baseUpdatedAt,
    editId: editId ?? hashContent(JSON.stringify(record)),
    replacedEditIds,
  } as ValidChange;

  if (change.kind === 'area') {
    const measurement = measureArea(change.record.vertices);
    if (!measurement.ok) {
      return createInvalidRecordResult(SHAPE_ERROR_MESSAGES[measurement.reason]);
    }
    const { areaM2, perimeterM } = measurement;
    return { ...change, record: { ...change.record, areaM2, perimeterM } };
  }
  if (
    change.kind === 'reading' &&
    Date.parse(change.record.readAt) > nowMs + READING_CLOCK_TOLERANCE_MS
  ) {
    return createInvalidRecordResult('This reading is dated in the future. Correct its date.');
  }
  return change;
}
