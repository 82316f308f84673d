import { expect } from '@playwright/test';
import { preview } from 'vite';

import { createApiProxy } from '../../../dev/viteConfig.js';
import { startRelay } from '../../support/relay.js';
import { SAMPLE_PASSWORD } from '../../support/server.js';
import { PREVIEW_CONFIG } from './buildPreview.js';

// The phone's zone differs from the facility's, so that using the wrong one fails a test.
const CONTEXT_DEFAULTS = {
  viewport: { width: 390, height: 800 },
  locale: 'en-GB',
  timezoneId: 'America/Los_Angeles',
  permissions: ['microphone'],
};

/** Locators and steps in the user's terms. A string matches a whole name; a RegExp any part. */
const createSteps = page => {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const getByText = text => page.getByText(text, { exact: true }).filter({ visible: true });
  const tap = (name, role = 'button') => getByRole(role, name).click();
  const getField = label => getByRole('textbox', label);
  const fill = (label, text) => getField(label).fill(text);
  const waitForSync = () => expect(getByRole('button', 'Sync: Synced')).toBeVisible();

  return {
    getByRole,
    getByText,
    getField,
    tap,
    fill,
    waitForSync,
    openTab: name => tap(new RegExp(name), 'tab'),
    expectText: text => expect(getByText(text).first()).toBeVisible(),
    choose: async (label, option) => {
      await tap(new RegExp(`^${label}:`));
      await tap(new RegExp(`^${option}`), 'radio');
    },
    signIn: async ({ email }, password = SAMPLE_PASSWORD) => {
      await fill('Email', email);
      await fill('Password', password);
      await tap('Sign in');
      await waitForSync();
    },
  };
};

/** The app in a browser context of its own, reaching `server` through a relay of its own. */
export const launchPhone = async (browser, server, { path = '', ...contextOptions } = {}) => {
  const relay = await startRelay(new URL(server.url).port);
  const previewServer = await preview({
    ...PREVIEW_CONFIG,
    logLevel: 'silent',
    preview: {
      host: '127.0.0.1',
      port: 0,
      proxy: createApiProxy(`http://127.0.0.1:${relay.port}`),
    },
  });
  const origin = `http://127.0.0.1:${previewServer.httpServer.address().port}`;
  const context = await browser.newContext({ ...CONTEXT_DEFAULTS, ...contextOptions });
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error.stack));
  await page.goto(origin + path);

  return {
    ...createSteps(page),
    page,
    context,
    relay,
    origin,
    pageErrors,
    close: async () => {
      await context.close();
      relay.close();
      await previewServer.close();
    },
  };
};
