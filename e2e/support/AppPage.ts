import type { DatabaseFault } from '@dev/faultControls';
import type { LaunchOptions } from '@dev/launchOptions';
import { expect, type Locator, type Page } from '@playwright/test';

import type { Translate } from '@/i18n/createI18n';

import { findLayoutProblems } from './layoutProblems';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

const LAUNCH_TIMEOUT_MS = 90_000;
const TRANSITION_MS = 500;
const MAX_PAGE_COUNT = 4;

/** Matches an accessible name that starts with `text`, such as a list row by its title. */
export function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`);
}

/** Drives the preview as a user does, by role and label. */
export class AppPage {
  /** The number of taps since launch. */
  tapCount = 0;

  constructor(
    readonly page: Page,
    private readonly t: Translate,
    private readonly defaultOptions: LaunchOptions,
    private readonly outputDirectory: string,
  ) {}

  async launchScenario(scenario: LaunchOptions['scenario'], options: LaunchOptions = {}): Promise<void> {
    const query = new URLSearchParams(
      Object.entries({ ...this.defaultOptions, ...options, scenario: String(scenario) }),
    );
    await this.page.goto(`/?${query.toString()}`, { timeout: LAUNCH_TIMEOUT_MS });
    await this.page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    this.tapCount = 0;
  }

  /** Returns the first match inside the open dialog or sheet if there is one, otherwise on the screen. */
  async findControl(role: Role, name: Name): Promise<Locator> {
    const overlays = this.page.locator('[aria-modal], dialog');
    const scope = (await overlays.count()) > 0 ? overlays.last() : this.page;
    return scope.getByRole(role, { name, exact: true }).first();
  }

  async pressControl(role: Role, name: Name): Promise<void> {
    await (await this.findControl(role, name)).click();
    this.tapCount++;
  }

  pressButton(name: Name): Promise<void> {
    return this.pressControl('button', name);
  }

  async pressDialogButton(name: Name): Promise<void> {
    await this.page.getByRole('alertdialog').waitFor();
    await this.pressButton(name);
    await this.page.locator('dialog').waitFor({ state: 'detached' });
  }

  goBack(): Promise<void> {
    return this.pressButton(this.t('common:actions.back'));
  }

  async chooseMenuItem(name: Name): Promise<void> {
    await this.pressButton(this.t('common:actions.more'));
    await this.pressButton(name);
  }

  async chooseOption(fieldLabel: string, option: Name): Promise<void> {
    await this.pressButton(matchPrefix(`${fieldLabel}:`));
    await this.pressControl('radio', option);
  }

  async typeText(label: Name, text: string): Promise<void> {
    await (await this.findControl('textbox', label)).fill(text);
  }

  async typeSearch(text: string): Promise<void> {
    await (await this.findControl('searchbox', this.t('common:search.label'))).fill(text);
  }

  /** `value` is `2025-03-01` or `2025-03-01T02:14`. */
  async pickDate(fieldLabel: string, value: string): Promise<void> {
    await this.pressButton(matchPrefix(fieldLabel));
    await this.page.getByTestId('date-picker').fill(value);
    await this.pressButton(this.t('common:actions.ok'));
  }

  /** Opens a horse from the Horses list, and optionally one of its sections. */
  async openHorse(name: string, section?: string): Promise<void> {
    await this.typeSearch(name);
    await this.page.waitForTimeout(TRANSITION_MS);
    await this.pressButton(matchPrefix(`${name},`));
    if (section === undefined) return;
    await this.pressControl('tab', section);
    await this.page.waitForTimeout(TRANSITION_MS);
  }

  async setDatabaseFault(fault: DatabaseFault | null): Promise<void> {
    await this.page.evaluate((value) => setDatabaseFault(value), fault);
  }

  /** Saves one screenshot per screenful of the current page, and reports layout problems as soft failures. */
  async captureScreen(name: string, maxPageCount = MAX_PAGE_COUNT): Promise<void> {
    await this.page.waitForTimeout(TRANSITION_MS);
    expect.soft(await this.page.evaluate(findLayoutProblems), `layout of ${name}`).toEqual([]);
    await this.page.screenshot({ path: `${this.outputDirectory}/${name}.png` });

    let pageNumber = 1;
    while (pageNumber < maxPageCount && (await this.scrollPages(1))) {
      await this.page.screenshot({ path: `${this.outputDirectory}/${name}_${++pageNumber}.png` });
    }
    if (pageNumber > 1) await this.scrollPages(-MAX_PAGE_COUNT);
  }

  /** Scrolls the view under the middle of the screen. Returns false when no more than padding was left to scroll. */
  private async scrollPages(pageCount: number): Promise<boolean> {
    const hasScrolled = await this.page.evaluate((count) => {
      let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
      while (element && getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
      if (!element || (count > 0 && element.scrollHeight - element.scrollTop - element.clientHeight < 100))
        return false;
      element.scrollTop += count * element.clientHeight * 0.92;
      return true;
    }, pageCount);
    if (hasScrolled) await this.page.waitForTimeout(TRANSITION_MS / 2);
    return hasScrolled;
  }
}
