import { expect, test } from 'vitest';
import { parseBuildSettings } from './buildSettings';

const LAN_URL = 'http://192.168.1.20:3000';

test.each([undefined, '', 'swardline.example.com', 'localhost:3000'])(
  'API_URL %j is rejected',
  (apiUrl) => {
    expect(() => parseBuildSettings({ API_URL: apiUrl })).toThrow('must be the server address');
  },
);

test('a release build rejects plain HTTP', () => {
  expect(() => parseBuildSettings({ API_URL: LAN_URL })).toThrow('must use https');
});

test('a development build accepts plain HTTP', () => {
  expect(parseBuildSettings({ API_URL: LAN_URL, APP_VARIANT: 'development' }).apiUrl).toBe(LAN_URL);
});

test('spaces and a trailing slash are removed from API_URL', () => {
  expect(parseBuildSettings({ API_URL: ' https://example.com/ ' }).apiUrl).toBe(
    'https://example.com',
  );
});
