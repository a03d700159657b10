import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { createDevFeature } from '../../../dev/server/devFeature.js';
import { startTestServer } from '../../support/testServer.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const BUILDS = {
  production: { webDirectory: path.join(ROOT_DIRECTORY, 'dist') },
  dev: { webDirectory: path.join(ROOT_DIRECTORY, 'dev/dist'), extraFeatures: [createDevFeature] },
};
// The browser itself logs these for requests that a test lets fail.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Returns the browser storage of a device on which `user` is signed in. */
export async function buildSignedInState(origin, user) {
  const login = JSON.stringify({ token: user.token, user: await user.get('/me') });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'login', value: login }] }] };
}

export const test = base.extend({
  /** 'dev' serves the build with the stand-ins of dev/, in which plans can be bought. */
  build: ['production', { option: true }],

  /** The real server, on a database of this test's own, with its jobs running. */
  async server({ build }, provide) {
    const server = await startTestServer(BUILDS[build]);
    server.jobs.start();
    await provide(server);
    await server.close();
  },

  /** Opens the app on a new device. The test fails if the page logs an error. */
  async openApp({ browser, server }, provide) {
    const contexts = [];
    const errors = [];

    await provide(async ({ user, path: pagePath = '/', origin = server.url, ...options } = {}) => {
      const storageState = user && (await buildSignedInState(origin, user));
      const context = await browser.newContext({ baseURL: origin, storageState, ...options });
      contexts.push(context);
      context.on('weberror', (webError) => errors.push(webError.error().stack));
      context.on('console', (message) => {
        const isAppError =
          message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text());
        if (isAppError) errors.push(message.text());
      });
      const page = await context.newPage();
      if (pagePath) await page.goto(pagePath);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
