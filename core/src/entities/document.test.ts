import { expect, test } from 'vitest';
import { getDocumentTypeLabel } from './document';

test.each([
  ['Site plan v1.2.pdf', 'PDF'],
  ['Notes', 'File'],
  ['St. Johns contract', 'File'],
])('labels %s as %s', (fileName, expected) => {
  expect(getDocumentTypeLabel({ fileName })).toBe(expected);
});
