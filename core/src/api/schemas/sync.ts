import { z } from 'zod';
import {
  areaSchema,
  assetSchema,
  createListSchema,
  idSchema,
  INVALID_TIMESTAMP_MESSAGE,
  maintenanceEventSchema,
  meterSchema,
  photoSchema,
  readingSchema,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  shortTextSchema,
  timestampSchema,
  type RecordKind,
  type TaggedRecord,
} from '../../entities';
import { LIMITS } from '../../limits';

const editIdSchema = shortTextSchema.min(1);

/** One element of `changes`. Its `record` is validated against the schema for `kind`. */
export const pushChangeSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  record: z.unknown(),
  baseUpdatedAt: timestampSchema.nullable().default(null),
  editId: editIdSchema.nullish(),
  /** The caller's unanswered edits that this one includes. One that arrives late is ignored. */
  replacedEditIds: createListSchema(editIdSchema, LIMITS.replacedEditCount).default([]),
});
export type PushChange = TaggedRecord & {
  baseUpdatedAt: string | null;
  editId?: string;
  replacedEditIds?: string[];
};

/** The envelope leaves `changes` unvalidated, so that an invalid change fails alone. */
export const pushEnvelopeSchema = z.object({
  deviceId: shortTextSchema.min(1).nullish(),
  changes: z
    .array(z.unknown())
    .max(LIMITS.pushChangeCount, `Send at most ${LIMITS.pushChangeCount} changes in one request`),
});
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;

export interface PushRequest {
  deviceId?: string;
  changes: PushChange[];
}

const pushRejectionSchema = z.object({
  id: z.string(),
  status: z.literal('rejected'),
  code: z.enum([
    'invalid_record',
    'project_not_found',
    'parent_not_found',
    'id_in_use',
    'forbidden',
    'photo_not_uploaded',
  ]),
  message: z.string(),
});
export type PushRejection = z.infer<typeof pushRejectionSchema>;

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ id: z.string(), status: z.literal('accepted'), updatedAt: timestampSchema }),
  z.object({
    id: z.string(),
    status: z.literal('conflict'),
    // Each kind has a required field that no other kind has, so exactly one option matches.
    winner: z.union(RECORD_KINDS.map((kind) => RECORD_SCHEMAS[kind])),
  }),
  pushRejectionSchema,
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({
  results: z.array(pushResultSchema),
  serverTime: timestampSchema,
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** An ISO 8601 instant that is not normalized, because a cursor has microsecond precision. */
export const cursorSchema = z.union(
  [
    z.iso.datetime({ offset: true }),
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
    z.iso.date(),
  ],
  INVALID_TIMESTAMP_MESSAGE,
);

/** A query string decodes the unescaped "+" of a zone offset as a space. */
const sinceSchema = z
  .string()
  .transform((since) => since.replace(/ (?=\d\d:\d\d$)/, '+') || undefined)
  .pipe(cursorSchema.optional())
  .describe('The `cursor` of the previous pull, or an ISO 8601 time');

export const pullQuerySchema = z.object({
  since: sinceSchema.optional(),
  projectId: idSchema.optional(),
  /** Maximum change count. The page's byte budget is proportional to it. */
  limit: z.coerce.number().int().positive().optional(),
  /** Adds `total` to the response. It costs a count, so request it for the first page only. */
  includeTotal: z.stringbool().optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

const taggedRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('asset'), record: assetSchema }),
  z.object({ kind: z.literal('area'), record: areaSchema }),
  z.object({ kind: z.literal('meter'), record: meterSchema }),
  z.object({ kind: z.literal('reading'), record: readingSchema }),
  z.object({ kind: z.literal('maintenance'), record: maintenanceEventSchema }),
  z.object({ kind: z.literal('photo'), record: photoSchema }),
]);

export const pullResponseSchema = z.object({
  changes: z.array(taggedRecordSchema),
  cursor: cursorSchema,
  more: z.boolean(),
  /** The number of changes after `since`, this page included. */
  total: z.int().optional(),
  serverTime: timestampSchema,
  epoch: z.string(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

function createLogEntrySchema<Kind extends RecordKind>(kind: Kind) {
  return z.object({
    id: z.string(),
    kind: z.literal(kind),
    loser: RECORD_SCHEMAS[kind],
    winner: RECORD_SCHEMAS[kind],
    loserUserId: z.string(),
    winnerUserId: z.string(),
    loggedAt: timestampSchema,
  });
}

const syncLogEntrySchema = z.discriminatedUnion('kind', [
  createLogEntrySchema('asset'),
  createLogEntrySchema('area'),
  createLogEntrySchema('meter'),
  createLogEntrySchema('reading'),
  createLogEntrySchema('maintenance'),
  createLogEntrySchema('photo'),
]);
export type SyncLogEntry = z.infer<typeof syncLogEntrySchema>;

export const syncLogQuerySchema = z.object({
  after: z
    .string()
    .regex(/^\d{1,18}$/, 'Use the `next` value of the previous page')
    .optional(),
});

export const syncLogPageSchema = z.object({
  entries: z.array(syncLogEntrySchema),
  next: z.string().nullable().default(null),
});
export type SyncLogPage = z.infer<typeof syncLogPageSchema>;
