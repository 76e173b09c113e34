import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Language } from '@dental/core/language';
import { chromium, type BrowserContextOptions, type Locator, type Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { LOCALES, type Locale } from '../../mobile/i18n/use-locale';
import { findBrowser } from '../../scripts/setup/browser.js';
import type { Account, TestBranch } from '../../server/test/branch';
import { accessibilityProblems } from './accessibility';

const QUIET = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

export interface PhoneOptions extends BrowserContextOptions {
  language?: Language;
  /** Starts signed in, as after an earlier visit. */
  account?: Account;
  path?: string;
  browserArgs?: string[];
  /** Runs in each page before the app does. */
  beforeApp?: () => void;
}

/** One user's browser. Its test fails on any console error, and on any request to another host. */
export class Phone {
  readonly problems: string[] = [];
  taps = 0;
  private readonly expectedFailures: RegExp[] = [];

  constructor(
    readonly page: Page,
    readonly locale: Locale,
    private readonly origin: string,
  ) {
    page.on('pageerror', (error) => this.problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const text = `${message.text()} ${message.location().url}`;
      const isExpected =
        text.startsWith('Failed to load resource') &&
        this.expectedFailures.some((failure) => failure.test(text));
      if (message.type() === 'error' && !isExpected) this.problems.push(text);
    });
    page.context().on('request', (request) => {
      const url = new URL(request.url());
      if (url.host && url.origin !== origin) this.problems.push(`Request to another host: ${url}`);
    });
  }

  get t(): Locale['t'] {
    return this.locale.t;
  }

  /** Chromium logs every refused or failed request as an error; a test that provokes one names it here. */
  expectFailedRequest(failure: RegExp): void {
    this.expectedFailures.push(failure);
  }

  async open(path = ''): Promise<void> {
    await this.page.goto(`${this.origin}/app/${path}`);
  }

  control(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp): Locator {
    return this.control('button', name);
  }

  field(label: string | RegExp): Locator {
    return this.control('textbox', label);
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Taps a button by its name, or any other control. */
  async tap(target: string | RegExp | Locator): Promise<void> {
    this.taps += 1;
    await (typeof target === 'string' || target instanceof RegExp ? this.button(target) : target).click();
  }

  tapTab(name: string | RegExp): Promise<void> {
    // The cart's tab ends with its count.
    return this.tap(
      this.control(
        'tab',
        typeof name === 'string' ? new RegExp(`^${name.replace(/[()]/g, '\\$&')}(: .*)?$`) : name,
      ),
    );
  }

  async sees(target: string | RegExp | Locator): Promise<void> {
    const locator = typeof target === 'string' || target instanceof RegExp ? this.text(target) : target;
    await expect.poll(() => locator.count(), { message: `to see ${locator}` }).toBeGreaterThan(0);
  }

  async seesNo(target: string | RegExp | Locator): Promise<void> {
    const locator = typeof target === 'string' || target instanceof RegExp ? this.text(target) : target;
    await expect.poll(() => locator.count(), { message: `not to see ${locator}` }).toBe(0);
  }

  /** Checks a screen's accessibility and, with SCREENSHOTS set to a folder, saves a picture of it there. */
  async look(name: string): Promise<void> {
    await this.photograph(name);
    // A button is faint for a moment after a tap, so only a problem that stays counts.
    let problems = await accessibilityProblems(this.page);
    if (problems.length > 0)
      problems = await this.page.waitForTimeout(1000).then(() => accessibilityProblems(this.page));
    this.problems.push(...problems.map((problem) => `${name}: ${problem}`));
  }

  async photograph(name: string): Promise<void> {
    const folder = process.env.SCREENSHOTS;
    if (!folder) return;
    mkdirSync(folder, { recursive: true });
    await this.page.waitForTimeout(500);
    await this.page.screenshot({ path: join(folder, `${name}-${this.locale.language}.png`) });
  }
}

export async function openPhone(
  branch: TestBranch,
  { language = 'en', account, path, browserArgs = [], beforeApp, ...options }: PhoneOptions = {},
): Promise<Phone> {
  const browser = await chromium.launch({ executablePath: findBrowser(), args: [...QUIET, ...browserArgs] });
  const session = account && { state: { token: account.token, profile: account.profile }, version: 1 };
  const localStorage = session ? [{ name: 'store:session', value: JSON.stringify(session) }] : [];
  const context = await browser.newContext({
    viewport: { width: Number(process.env.PHONE_WIDTH ?? 390), height: 800 },
    locale: language === 'ar' ? 'ar-EG' : 'en-GB',
    timezoneId: 'Asia/Tokyo',
    storageState: { cookies: [], origins: [{ origin: branch.url, localStorage }] },
    ...options,
  });
  if (beforeApp) await context.addInitScript(beforeApp);
  const phone = new Phone(await context.newPage(), LOCALES[language], branch.url);
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail')
      await phone.photograph(`failed-${task.name.replace(/\W+/g, '-').slice(0, 40)}`);
    const problems = [...phone.problems];
    await browser.close();
    expect(problems).toEqual([]);
  });
  await phone.open(path);
  return phone;
}
