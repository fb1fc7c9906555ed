import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseSettings, serverSettingsSchema } from './settings';

const EXAMPLE_TEXT = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');

function parseExample(overrides) {
  return parseSettings(serverSettingsSchema, { ...parseEnv(EXAMPLE_TEXT), ...overrides });
}

test('.env.example lists every setting', () => {
  const names = [...EXAMPLE_TEXT.matchAll(/([A-Z_]+)=/g)].map((match) => match[1]);
  expect(names).toEqual(Object.keys(serverSettingsSchema.shape));
});

test('an empty optional setting takes its default', () => {
  expect(parseExample({ HOST: '', PORT: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseExample({ PUBLIC_URL: 'http://localhost:3000/' }).PUBLIC_URL).toBe(
    'http://localhost:3000',
  );
});

test('splits TRUST_PROXY into addresses', () => {
  expect(parseExample({ TRUST_PROXY: '::1, 10.0.0.0/8' }).TRUST_PROXY).toEqual([
    '::1',
    '10.0.0.0/8',
  ]);
});

test('names every missing setting at once', () => {
  expect(() => parseSettings(serverSettingsSchema, {})).toThrow(
    /DATABASE_URL.*PUBLIC_URL.*MEDIA_DIR.*SMTP_URL.*MAIL_FROM/s,
  );
});

test.each([
  ['DATABASE_URL', 'localhost'],
  ['PUBLIC_URL', 'swardline.example.com'],
  ['PUBLIC_URL', 'https://example.com/swardline'],
  ['SMTP_URL', 'mail.example.com:25'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseExample({ [name]: value })).toThrow(`${name} must`);
});
