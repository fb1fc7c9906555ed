import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table firm_clocks (
      firm_id uuid primary key references firms,
      sync_time_us bigint not null
    );

    -- No foreign keys: they cost a lookup for each row, and a push checks membership once a batch.
    create table records (
      id uuid primary key,
      project_id uuid not null,
      kind text not null,
      deleted boolean not null,
      sync_time_us bigint not null,
      user_id uuid not null,
      device_id text,
      edit_id text,
      -- Text, not jsonb, so that a pull sends it without parsing or serializing.
      record_json text not null
    );
    create index on records (project_id, sync_time_us);

    create table past_edits (
      record_id uuid,
      edit_id text,
      updated_at text,
      primary key (record_id, edit_id)
    );

    create table sync_log (
      id bigint generated always as identity primary key,
      project_id uuid not null references projects,
      kind text not null,
      loser_json text not null,
      winner_json text not null,
      loser_user_id uuid not null references users,
      winner_user_id uuid not null references users,
      logged_at timestamptz not null
    );
    create index on sync_log (project_id, id);

    create table sync_epoch (epoch uuid not null default gen_random_uuid());
    insert into sync_epoch default values;
  `.execute(db);
}
