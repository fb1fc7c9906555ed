import { expect } from '@playwright/test';
import { areaColors, getDestination, measureArea } from '@swardline/core';
import { DEMO_SITE_POSITION } from '../../../dev/phone/simulator/state';
import { pushRecords } from '../../../dev/seed/pushRecords';
import { getRadio, getTextbox, openProject, openTab, tapButton } from '../support/phone';
import { expectServerRecords } from './assetSteps';

export function getPositionEast(distanceM) {
  return getDestination(DEMO_SITE_POSITION, 90, distanceM);
}

/** Five decimals match within about 0.5 m. */
export function matchPosition({ lat, lng }) {
  return { lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) };
}

export async function switchToMetric(page, project) {
  await tapButton(page, 'Back');
  await openTab(page, 'Settings');
  await getRadio(page, 'Metric').tap();
  await openTab(page, 'Projects');
  await openProject(page, project);
}

export async function throwPin(page, distanceText) {
  await getTextbox(page, 'Level distance').fill(distanceText);
  await tapButton(page, 'Place pin');
}

export async function saveAndExpectAsset(page, firm, expectedFields) {
  await tapButton(page, 'Save');
  await expectServerRecords(firm, 'asset', [expectedFields]);
}

/** Seeds a square lawn that is centred on the simulated position. */
export function seedLawn(firm) {
  const vertices = [45, 135, 225, 315].map((bearingDeg) =>
    getDestination(DEMO_SITE_POSITION, bearingDeg, 40),
  );
  const lawn = {
    name: 'Front lawn',
    landscapeType: 'turf',
    colorHex: areaColors.Green,
    method: 'tap',
    vertices,
    ...measureArea(vertices),
  };
  return pushRecords(firm.manager.api, firm.project.id, 'area', [lawn]);
}
