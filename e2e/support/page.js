// What a user does on a page, and sees there. Covered screens stay in the page, hidden.
import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

export const button = (page, name) =>
  page.getByRole('button', {name, exact: true});

export const press = (page, name) => button(page, name).click();

export const field = (page, name) =>
  page.getByLabel(name, {exact: true}).filter({visible: true});

export const shows = (page, text) =>
  expect(
    page.getByRole('main').getByText(text).filter({visible: true}).first(),
  ).toBeVisible();

export async function expectAccessible(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  expect(
    violations.map(({id, help, nodes}) => ({
      id,
      help,
      nodes: nodes.map(node => node.html),
    })),
  ).toEqual([]);
}

/** Call before `page.goto`: sets the browser's font size to 200%. */
export async function enlargeText(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', {fontSizes: {standard: 32}});
}
