import { expectAccessible } from '../support/accessibility';
import { clickButton, expect, getHeading, OAK, test } from './officeFixtures';

/** Each page, with the button that opens its form or panel and the heading that then appears. */
const CASES = [
  { link: 'Projects', button: 'New project', heading: 'New project' },
  { link: 'Team', button: 'Invite', heading: 'Invite someone' },
  { link: 'Map', button: 'T-0001', heading: 'T-0001' },
  { link: 'Map', button: 'Add asset', heading: 'New asset' },
  { link: 'Map', button: 'Draw area', heading: 'New area' },
  { link: 'Maintenance', button: 'Add maintenance', heading: 'Add maintenance' },
  { link: 'Documents', button: 'Upload document', heading: 'Upload document' },
  { link: 'Share links', button: 'Revoke', heading: 'Revoke this link?' },
  { link: 'Members', button: 'Remove', heading: 'Remove Morgan Reyes?' },
];

for (const { link, button, heading } of CASES) {
  test(`${link} is accessible before and after "${button}"`, async ({
    openProjectPage,
    records,
    firm,
  }) => {
    const [assetId] = await records.add('asset', [OAK]);
    await records.add('maintenance', [{ assetId, date: '2025-03-01', action: 'Pruned' }]);
    await firm.manager.api.createShareLink(firm.project.id);
    const page = await openProjectPage('export');

    await page.getByRole('link', { name: link, exact: true }).click();
    await expect(getHeading(page, link)).toBeVisible();
    await expect(page.getByText(/^Loading/)).toBeHidden();
    await expectAccessible(page);

    await clickButton(page, button);
    await expect(getHeading(page, heading)).toBeVisible();
    await expectAccessible(page);
  });
}

test('"Skip to content" moves the keyboard focus past the side bar', async ({ openOffice }) => {
  const page = await openOffice('projects');
  await page.getByText('Skip to content').press('Enter');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'New project' })).toBeFocused();
});
