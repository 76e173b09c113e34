// Runs before anything is installed, so this folder is plain JavaScript with checked JSDoc types.
import { installPackages } from './setup/packages.js';

/** @type {Record<string, () => Promise<void>>} */
const STEPS = {
  server: async () => (await import('./setup/server.js')).buildServer(),
  web: async () => (await import('./setup/web.js')).buildWebApp(),
  routes: async () => (await import('./setup/expo.js')).writeRouteTypes(),
  phones: async () => (await import('./setup/expo.js')).exportPhoneBundles(),
  browser: async () => (await import('./setup/browser.js')).installBrowser(),
};

installPackages();
for (const name of process.argv.slice(2)) {
  const step = STEPS[name];
  if (!step) throw new Error(`No such step: ${name}`);
  await step();
}
