import { clickCenterFeature, expect, getHeading, OAK, test } from './officeFixtures';

const headers = { 'access-control-allow-origin': '*' };
const IMAGE_RESPONSE = {
  headers,
  contentType: 'image/svg+xml',
  body: '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"/>',
};

/** Configures a key and answers every request to Google in the browser. Later routes take priority. */
async function mockMapTilesApi(page) {
  const expiry = String(Math.round(Date.now() / 1000) + 3600);
  const session = { session: 'test-session', expiry, tileWidth: 256, tileHeight: 256 };
  await page.route(/^https:/, (route) => route.fulfill(IMAGE_RESPONSE));
  await page.route(/createSession/, (route) => route.fulfill({ headers, json: session }));
  await page.route(/v1\/viewport/, (route) =>
    route.fulfill({ headers, json: { copyright: 'Imagery © Test Aerial' } }),
  );
  await page.route('**/map-config', (route) =>
    route.fulfill({ json: { googleMapsApiKey: 'test-key' } }),
  );
}

async function openViewer(page, firm) {
  const { url } = await firm.manager.api.createShareLink(firm.project.id);
  await page.goto(url);
}

test('imagery is shown with Google’s logo and attribution', async ({ openPage, firm }) => {
  const page = await openPage('about:blank');
  await mockMapTilesApi(page);

  await openViewer(page, firm);

  await expect(page.getByRole('img', { name: 'Google Maps' })).toHaveJSProperty(
    'naturalWidth',
    256,
  );
  await expect(page.getByText('Imagery © Test Aerial')).toBeVisible();
});

test('a tile request sends the origin as its referrer, without the share token', async ({
  openPage,
  firm,
  urls,
}) => {
  const page = await openPage('about:blank');
  await mockMapTilesApi(page);
  const tileRequest = page.waitForRequest(/2dtiles.*session=test-session&key=test-key/);

  await openViewer(page, firm);

  expect((await tileRequest).headers().referer).toBe(`${urls.serverUrl}/`);
});

test('pins work on the blank base when imagery cannot be reached', async ({
  openPage,
  records,
  firm,
}) => {
  await records.add('asset', [OAK]);
  const page = await openPage('about:blank');
  await mockMapTilesApi(page);
  await page.route(/createSession/, (route) => route.abort());

  await openViewer(page, firm);
  await expect(page.getByText('Satellite imagery is unavailable')).toBeVisible();
  await clickCenterFeature(page);

  await expect(getHeading(page, 'T-0001')).toBeVisible();
});
