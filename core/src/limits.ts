/** Input limits that the forms and the server both enforce. Text limits count UTF-16 code units. */
export const LIMITS = {
  nameLength: 200,
  notesLength: 10_000,
  passwordLength: 200,
  inviteProjectCount: 1_000,
  attributeCount: 50,
  stemCount: 30,
  areaVertexCount: 5_000,
  budgetMonthCount: 600,
  pushChangeCount: 1_000,
  replacedEditCount: 10,
  pullChangeCount: 5_000,
  jsonBodyBytes: 16 * 1024 * 1024,
  photoBytes: 25 * 1024 * 1024,
  documentBytes: 200 * 1024 * 1024,
} as const;
