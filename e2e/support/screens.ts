import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

const byRole = (role) => (scope: Scope, name: string | RegExp) => scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const field = byRole('textbox');
export const group = byRole('group');
export const radio = byRole('radio');
export const toggle = byRole('switch');

/** A row that leads somewhere, whose name goes on with its detail. */
export const row = (scope: Scope, label: string) => scope.getByRole('button', { name: new RegExp(`^${label}`) });
export const title = (page: Page) => page.getByRole('heading', { level: 1 });
export const sheet = (page: Page) => page.getByRole('dialog');
export const banner = (scope: Scope, text: string | RegExp) => scope.getByRole('alert').filter({ hasText: text });
export const offlineTag = (page: Page) => page.getByRole('status').filter({ hasText: 'Offline' });
/** The screens under the open one stay in the document. */
export const words = (scope: Scope, text: string | RegExp) => scope.getByText(text).filter({ visible: true });

export const ownCard = (page: Page, child: string) => row(page, `${child}, to school,`);
export const otherCard = (page: Page, child: string) => group(page, new RegExp(`^${child}, (to school|home),`));

export function openTab(page: Page, name: string) {
    return page.getByRole('tab', { name }).click();
}

export async function openFromMenu(page: Page, screen: 'My children' | 'Bus settings' | 'Settings') {
    await button(page, 'Menu').click();
    await row(sheet(page), screen).click();
    await expect(title(page)).toHaveText(screen);
}

export function pickDate(scope: Scope, date: string, label = 'Date') {
    return scope.getByLabel(label, { exact: true }).fill(date);
}

/** Presses a button of the open sheet and waits for the sheet to go. */
export async function finish(page: Page, label = 'Save') {
    await button(sheet(page), label).click();
    await expect(sheet(page)).toBeHidden();
}

export async function setStatus(page: Page, child: string, status: string) {
    await ownCard(page, child).click();
    await radio(sheet(page), status).click();
    await finish(page);
}

export function expectPlan(page: Page, child: string, toSchool: string, home = toSchool) {
    return expect(ownCard(page, child)).toHaveAccessibleName(new RegExp(`to school, ${toSchool},.* home, ${home},`));
}

export async function askForCode(page: Page, email: string) {
    await field(page, 'E-mail address').fill(email);
    await button(page, 'Send me a code').click();
}

export async function signIn(page: Page, server, email: string) {
    await askForCode(page, email);
    await field(page, 'Sign-in code').fill(await server.takeCode(email));
}
