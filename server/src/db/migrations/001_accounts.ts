import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table firms (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      created_at timestamptz not null default now()
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      firm_id uuid not null references firms,
      email text not null unique,
      display_name text not null,
      role text not null check (role in ('field', 'manager')),
      password_hash text,
      active boolean not null default true
    );
    create index on users (firm_id);

    create table sessions (
      refresh_token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table access_tokens (
      token_hash text primary key,
      refresh_token_hash text not null references sessions on delete cascade,
      expires_at timestamptz not null
    );
    create index on access_tokens (refresh_token_hash);

    create table password_links (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      purpose text not null check (purpose in ('invite', 'reset')),
      expires_at timestamptz not null
    );
    create index on password_links (user_id);

    create table login_failures (
      email_hash text not null,
      ip_address text not null,
      failed_at timestamptz not null
    );
    create index on login_failures (email_hash);
    create index on login_failures (ip_address);
    create index on login_failures (failed_at);
  `.execute(db);
}
