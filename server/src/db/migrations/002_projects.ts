import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table projects (
      id uuid primary key default gen_random_uuid(),
      firm_id uuid not null references firms,
      name text not null,
      customer_name text not null,
      water_district text not null,
      time_zone text not null,
      created_at timestamptz not null
    );
    create index on projects (firm_id);

    create table project_members (
      project_id uuid references projects,
      user_id uuid references users on delete cascade,
      primary key (project_id, user_id)
    );
    create index on project_members (user_id);

    create table documents (
      id uuid primary key,
      firm_id uuid not null references firms,
      project_id uuid not null references projects,
      customer_name text,
      title text not null,
      file_name text not null,
      mime_type text not null,
      size_bytes integer not null,
      remote_key text not null,
      uploaded_at timestamptz not null
    );
    create index on documents (firm_id);

    create table share_links (
      id uuid primary key default gen_random_uuid(),
      project_id uuid not null references projects,
      token text not null unique,
      created_at timestamptz not null,
      revoked_at timestamptz
    );
    create index on share_links (project_id);

    create table species (
      id text primary key,
      scientific_name text not null,
      common_name text not null,
      position integer not null
    );
  `.execute(db);
}
