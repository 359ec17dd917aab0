import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

export const launchBrowser = () => {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error(
      'Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({ executablePath });
};

/** Works a page of the preview as a person would, by roles and labels. */
export const handsOn = page => {
  const named = (role, name) =>
    page.getByRole(role, { name, exact: true }).last();
  const hands = {
    page,
    tap: (name, role = 'button') => named(role, name).click(),
    type: (label, text) => named('textbox', label).fill(text),
    see: text =>
      page.getByText(text).filter({ visible: true }).last().waitFor(),
    signIn: async ({ email, password }) => {
      await hands.type('E-mail', email);
      await hands.type('Password', password);
      await hands.tap('Sign in');
    },
  };
  return hands;
};
