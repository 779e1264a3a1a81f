import {test as base, expect} from '@playwright/test';
import {preview} from 'vite';
import {startTestServer, type TestServer, type TestUser} from '../../../backend/test/testServer.ts';
import {createApiProxy} from '../../../dev/apiProxy.mts';
import {VITE_CONFIG_FILE} from './buildPreview.ts';
import {createPhone, type Phone} from './phone.ts';

interface TestFixtures {
  /** Opens the app in a browser context of its own, signed in as `user` if one is given. */
  openPhone: (user?: TestUser, options?: {timezoneId?: string}) => Promise<Phone>;
  /** True in the 320×568 screenshot project, which also has large text and should show long names. */
  isSmallPhone: boolean;
}

interface WorkerFixtures {
  server: TestServer;
  previewUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],
  previewUrl: [
    async ({server}, provide) => {
      const previewServer = await preview({
        configFile: VITE_CONFIG_FILE,
        logLevel: 'silent',
        preview: {host: '127.0.0.1', port: 0, proxy: createApiProxy(server.url)},
      });
      await provide(previewServer.resolvedUrls?.local[0] ?? '');
      await previewServer.close();
    },
    {scope: 'worker'},
  ],
  isSmallPhone: ({}, provide, testInfo) => provide(testInfo.project.name === 'small'),
  async openPhone({browser, previewUrl, isSmallPhone, viewport}, provide, testInfo) {
    const phones: Phone[] = [];
    await provide(async (user, options) => {
      const context = await browser.newContext({viewport, hasTouch: true, ...options});
      const phone = await createPhone(context, previewUrl, {
        user,
        isLargeText: isSmallPhone,
        screenshotDirectory: testInfo.project.name,
      });
      phones.push(phone);
      return phone;
    });
    const consoleErrors = phones.flatMap(phone => phone.consoleErrors);
    await Promise.all(phones.map(phone => phone.context().close()));
    expect(consoleErrors).toEqual([]);
  },
});

export {expect};
