import {join} from 'node:path';
import {
  expect,
  type BrowserContext,
  type Locator,
  type Page,
  type WebSocketRoute,
} from '@playwright/test';
import type {TestUser} from '../../../backend/test/testServer.ts';

const SCREENSHOT_ROOT = join(import.meta.dirname, '../../../screenshots');
const UNLABELLED_CONTROLS =
  '#root :is([role=button], [role=radio], [role=checkbox], [role=tab], input, textarea):not([aria-label], [aria-hidden=true] *)';
const ANIMATION_SETTLE_MS = 450;

/** The browser logs refused and failed requests itself; the app handles them. */
const BROWSER_NETWORK_ERROR = /^(Failed to load resource|WebSocket connection to)/;

export interface Phone extends Page {
  consoleErrors: string[];
  /** A string must equal the whole label. */
  getButton(label: string | RegExp): Locator;
  /** Taps the buttons one after another. */
  pressButtons(...labels: (string | RegExp)[]): Promise<void>;
  /** Taps a chip or segment. */
  chooseOption(label: string | RegExp): Promise<void>;
  /** Taps the scrim in its corner, which no sheet covers. */
  closeSheet(): Promise<void>;
  /** Cuts the phone off from the server. `reload()` still works, as a restart of the app. */
  setAirplaneMode(isEnabled: boolean): Promise<void>;
  /** Writes screenshots/<project>/<name>.png, and fails if a control on the screen has no label. */
  captureScreenshot(name: string): Promise<void>;
}

interface PhoneOptions {
  user?: TestUser;
  isLargeText: boolean;
  screenshotDirectory: string;
}

export async function createPhone(
  context: BrowserContext,
  previewUrl: string,
  {user, isLargeText, screenshotDirectory}: PhoneOptions,
): Promise<Phone> {
  const page = await context.newPage();
  const consoleErrors: string[] = [];
  page.on('pageerror', error => consoleErrors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !BROWSER_NETWORK_ERROR.test(message.text())) {
      consoleErrors.push(message.text());
    }
  });

  let isOffline = false;
  const sockets: WebSocketRoute[] = [];
  await context.route('**/api/**', route =>
    isOffline ? route.abort('internetdisconnected') : route.fallback(),
  );
  await context.routeWebSocket('**/api/socket', async socket => {
    if (isOffline) {
      await socket.close();
    } else {
      sockets.push(socket, socket.connectToServer());
    }
  });

  const initialStorage = {
    ...(user && {'keychain:token': user.token}),
    ...(isLargeText && {'persist:preferences': JSON.stringify({isLargeText: 'true'})}),
  };
  await page.addInitScript(items => {
    if (localStorage.length === 0) {
      Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value));
    }
  }, initialStorage);
  await page.goto(previewUrl);

  const getButton = (name: string | RegExp): Locator =>
    page.getByRole('button', {name, exact: true});
  return Object.assign(page, {
    consoleErrors,
    getButton,
    async pressButtons(...labels: (string | RegExp)[]) {
      for (const label of labels) {
        await getButton(label).click();
      }
    },
    chooseOption: (name: string | RegExp) => page.getByRole('radio', {name, exact: true}).click(),
    closeSheet: () => getButton('Close').click({position: {x: 4, y: 4}}),
    async setAirplaneMode(isEnabled: boolean) {
      isOffline = isEnabled;
      await Promise.all(sockets.splice(0).map(socket => socket.close()));
      await page.evaluate(
        name => window.dispatchEvent(new Event(name)),
        isEnabled ? 'offline' : 'online',
      );
    },
    async captureScreenshot(name: string) {
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await expect(page.locator(UNLABELLED_CONTROLS)).toHaveCount(0);
      await page.screenshot({path: join(SCREENSHOT_ROOT, screenshotDirectory, `${name}.png`)});
    },
  });
}
