import type { Project, ProjectInput, User } from '@swardline/core';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../db/database';
import { formatTimestamp } from '../db/formatTimestamp';
import { runWithFirmLock } from '../db/runWithFirmLock';
import { selectVisibleProjects } from './authorization';
import { addMember } from './members';

export function selectProjects(db: Database, user: User) {
  return selectVisibleProjects(db, user)
    .select(['id', 'firmId', 'name', 'customerName', 'waterDistrict', 'timeZone'])
    .select((builder) => [
      formatTimestamp(builder.ref('createdAt')).as('createdAt'),
      jsonArrayFrom(
        builder
          .selectFrom('projectMembers')
          .innerJoin('users', 'users.id', 'projectMembers.userId')
          .select(['users.id', 'users.displayName'])
          .whereRef('projectMembers.projectId', '=', 'projects.id')
          .orderBy('users.id'),
      ).as('members'),
    ])
    .orderBy(sql`lower(name)`)
    .orderBy('id');
}

function getProject(db: Database, user: User, projectId: string): Promise<Project> {
  return selectProjects(db, user).where('id', '=', projectId).executeTakeFirstOrThrow();
}

export function createProject(
  db: Database,
  user: User,
  input: ProjectInput,
  now: Date,
): Promise<Project> {
  return db.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('projects')
      .values({ ...input, firmId: user.firmId, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await addMember(transaction, id, user.id);
    return getProject(transaction, user, id);
  });
}

function matchCustomer(customerName: string) {
  return sql<boolean>`lower(customer_name) = lower(${customerName})`;
}

async function hasOtherProject(db: Database, project: Project, customerName: string) {
  const other = await db
    .selectFrom('projects')
    .select('id')
    .where('firmId', '=', project.firmId)
    .where('id', '!=', project.id)
    .where(matchCustomer(customerName))
    .executeTakeFirst();
  return other !== undefined;
}

/**
 * Keeps a customer's documents reachable when its last project gets another customer name. A new
 * name renames the customer. With an existing customer's name, they stay with this project alone.
 */
async function moveCustomerDocuments(db: Database, project: Project, newCustomerName: string) {
  if (await hasOtherProject(db, project, project.customerName)) {
    return;
  }
  const isExistingCustomer = await hasOtherProject(db, project, newCustomerName);
  await db
    .updateTable('documents')
    .set({ projectId: project.id, customerName: isExistingCustomer ? null : newCustomerName })
    .where('firmId', '=', project.firmId)
    .where(matchCustomer(project.customerName))
    .execute();
}

export function updateProject(
  db: Database,
  user: User,
  projectId: string,
  input: ProjectInput,
): Promise<Project> {
  return runWithFirmLock(db, user.firmId, async (transaction) => {
    const project = await getProject(transaction, user, projectId);
    await moveCustomerDocuments(transaction, project, input.customerName);
    await transaction.updateTable('projects').set(input).where('id', '=', projectId).execute();
    return { ...project, ...input };
  });
}
