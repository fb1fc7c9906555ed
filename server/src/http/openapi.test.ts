import { expect } from 'vitest';
import { test } from '../../../test/support/serverFixtures';

// To regenerate the file, run `npx vitest run openapi --update`.
test('docs/openapi.json matches the routes', async ({ server }) => {
  const json = `${JSON.stringify(server.app.swagger(), null, 2)}\n`;
  await expect(json).toMatchFileSnapshot('../../../docs/openapi.json');
});
