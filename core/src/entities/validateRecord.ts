import type { z } from 'zod';
import { ASSET_ATTRIBUTES } from './assetAttributes';
import { RECORD_SCHEMAS, type RecordByKind, type RecordKind } from './record';

/** The fields that a user enters. Any other field is named by its key, for the API's callers. */
const FIELD_LABELS: Record<string, string> = {
  type: 'Type',
  label: 'Label',
  lat: 'Latitude',
  lng: 'Longitude',
  accuracyM: 'Accuracy (m)',
  throwBearingDeg: 'Throw bearing',
  throwDistanceM: 'Throw distance (m)',
  notes: 'Notes',
  name: 'Name',
  landscapeType: 'Landscape type',
  colorHex: 'Colour',
  vertices: 'Vertices',
  unit: 'Unit',
  multiplier: 'Multiplier',
  budgets: 'Budgets',
  month: 'Budget month',
  volume: 'Budget',
  value: 'Reading',
  readAt: 'Reading date',
  date: 'Date',
  action: 'Action',
  by: 'By',
  ...Object.fromEntries(
    Object.values(ASSET_ATTRIBUTES)
      .flat()
      .map((attribute) => [
        attribute.key,
        attribute.kind === 'length' ? `${attribute.label} (${attribute.unit})` : attribute.label,
      ]),
  ),
};

/** Replaces zod's message for the issues that a user can cause. A schema's own message wins. */
function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined || issue.input === null) {
    return 'A value is required';
  }
  switch (issue.code) {
    case 'too_big':
      return `Use ${issue.maximum} or ${issue.origin === 'array' ? 'fewer' : 'less'}`;
    case 'too_small':
      return issue.inclusive ? `Use ${issue.minimum} or more` : `Use more than ${issue.minimum}`;
    case 'invalid_value':
      return `Use one of ${issue.values.join(', ')}`;
    default:
      return undefined;
  }
}

function getFieldLabel(path: PropertyKey[]): string {
  const key = path.filter((segment) => typeof segment === 'string').pop() ?? 'record';
  return FIELD_LABELS[key] ?? key;
}

/** Parses a record. A failure's `message` names the first invalid field in the user's words. */
export function validateRecord<Kind extends RecordKind>(
  kind: Kind,
  input: unknown,
): { ok: true; record: RecordByKind[Kind] } | { ok: false; message: string } {
  const { data, error } = RECORD_SCHEMAS[kind].safeParse(input, { error: describeIssue });
  if (!error) {
    return { ok: true, record: data };
  }
  const [issue] = error.issues;
  return { ok: false, message: `${getFieldLabel(issue?.path ?? [])}: ${issue?.message}` };
}
