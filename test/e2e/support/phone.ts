import { expect, type Page } from '@playwright/test';
import type { SimulatorState } from '../../../dev/phone/simulator/state';

/** Screens below the top of the navigation stack stay in the DOM, so locators match visible nodes. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function getRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}

export function getTextbox(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name });
}

export async function tapButton(page: Page, name: string | RegExp) {
  await getButton(page, name).tap();
}

export async function tapDialogButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
}

export async function openTab(page: Page, name: 'Projects' | 'Sync' | 'Settings') {
  await page.getByRole('tab', { name }).tap();
}

export async function submitSignIn(page: Page, credentials: { email: string; password: string }) {
  await getTextbox(page, 'Email').fill(credentials.email);
  await getTextbox(page, 'Password').fill(credentials.password);
  await tapButton(page, 'Sign in');
}

export async function signIn(page: Page, credentials: { email: string; password: string }) {
  await submitSignIn(page, credentials);
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
}

export async function openProject(page: Page, project: { name: string }) {
  await page.getByRole('button', { name: project.name }).tap();
  await expect(page.getByRole('heading', { name: project.name })).toBeVisible();
}

/** Kills the app, starts it again and reopens `project`. */
export async function restartApp(page: Page, project: { name: string }) {
  await page.reload();
  await openProject(page, project);
}

export async function setSimulator(page: Page, changes: Partial<SimulatorState>) {
  await page.evaluate((state) => window.simulator.setState(state), changes);
}
