import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'chromium'));

/** An installed Chromium if there is one, and otherwise Playwright's own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || onPath.find(existsSync),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Sao_Paulo',
};
