import type { PasswordLink, RecordKind, Role } from '@swardline/core';
import type { ColumnType, Generated } from 'kysely';

/** pg returns a bigint as a string. */
type BigIntColumn = ColumnType<string, number, number>;

export interface Tables {
  firms: { id: Generated<string>; name: string; createdAt: Generated<Date> };
  firmClocks: { firmId: string; syncTimeUs: BigIntColumn };
  users: {
    id: Generated<string>;
    firmId: string;
    email: string;
    displayName: string;
    role: Role;
    /** Null until the user accepts the invite. */
    passwordHash: string | null;
    active: Generated<boolean>;
  };
  sessions: { refreshTokenHash: string; userId: string; expiresAt: Date };
  accessTokens: { tokenHash: string; refreshTokenHash: string; expiresAt: Date };
  passwordLinks: {
    tokenHash: string;
    userId: string;
    purpose: PasswordLink['purpose'];
    expiresAt: Date;
  };
  loginFailures: { emailHash: string; ipAddress: string; failedAt: Date };
  projects: {
    id: Generated<string>;
    firmId: string;
    name: string;
    customerName: string;
    waterDistrict: string;
    timeZone: string;
    createdAt: Date;
  };
  projectMembers: { projectId: string; userId: string };
  records: {
    id: string;
    projectId: string;
    kind: RecordKind;
    deleted: boolean;
    syncTimeUs: BigIntColumn;
    userId: string;
    deviceId: string | null;
    editId: string | null;
    recordJson: string;
  };
  pastEdits: { recordId: string; editId: string; updatedAt: string | null };
  syncLog: {
    id: Generated<string>;
    projectId: string;
    kind: RecordKind;
    loserJson: string;
    winnerJson: string;
    loserUserId: string;
    winnerUserId: string;
    loggedAt: Date;
  };
  syncEpoch: { epoch: string };
  documents: {
    id: string;
    firmId: string;
    /** The project that the document was uploaded to. */
    projectId: string;
    /** When set, the document belongs to every project of this customer instead. */
    customerName: string | null;
    title: string;
    fileName: string;
    mimeType: string;
    sizeBytes: number;
    remoteKey: string;
    uploadedAt: Date;
  };
  shareLinks: {
    id: Generated<string>;
    projectId: string;
    token: string;
    createdAt: Date;
    revokedAt: Date | null;
  };
  species: { id: string; scientificName: string; commonName: string; position: number };
}
