import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Locator, Page} from 'playwright-core';
import {addDays, dateAt, formatDate} from '../../src/domain/time';
import {fromRoot} from '../paths';
import {clubs} from '../seed/clubs';
import {PASSWORD} from '../seed/logins';
import {stillPicture} from './stillPicture';

export const SCREENSHOTS = fromRoot('screenshots');

const PRESSABLE_ROLES = [
  'button',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'link',
] as const;

const DATABASE_REQUESTS = /google\.firestore\.v1\.Firestore/;
/** A skeleton never rests, and would turn into an error while we waited. */
const SKELETON_FRAMES = 4;

type Name = string | RegExp;

function firstVisible(locator: Locator): Locator {
  return locator.filter({visible: true}).first();
}

function isUncovered(control: Locator): Promise<boolean> {
  return control.evaluate(element => {
    element.scrollIntoView({block: 'nearest'});
    const {x, y, width, height} = element.getBoundingClientRect();
    return element.contains(
      element.ownerDocument.elementFromPoint(x + width / 2, y + height / 2),
    );
  });
}

/** The preview, driven as a person would: by what is labelled and visible. */
export class Phone {
  constructor(readonly page: Page) {}

  async signIn(email: string): Promise<void> {
    await this.fill('E-mail', email);
    await this.fill('Password', PASSWORD);
    await this.press('Sign in');
  }

  async signOut(): Promise<void> {
    await this.openSection('Sign out');
    await this.press('Yes, sign out');
  }

  async press(name: Name): Promise<void> {
    await firstVisible(this.controls(name)).click();
  }

  async fill(label: Name, text: string): Promise<void> {
    const fields = this.page
      .getByLabel(label, {exact: true})
      .and(this.page.locator('input, textarea'));
    await firstVisible(fields).fill(text);
  }

  /** `value` is YYYY-MM-DD or HH:mm. */
  async pickDateTime(label: Name, value: string): Promise<void> {
    await this.press(label);
    await this.fill('Picked value', value);
    await this.press('Done');
  }

  /** Presses a tab of the day strip, counting from today at Riverside. */
  async openDay(daysAhead: number): Promise<void> {
    const today = dateAt(Date.now(), clubs.riverside.timeZone);
    await this.press(formatDate(addDays(today, daysAhead), 'dddd D MMMM'));
  }

  async scan(code: string): Promise<void> {
    await this.fill('Simulated QR code', code);
    await this.page.keyboard.press('Enter');
  }

  async see(text: Name): Promise<void> {
    await firstVisible(this.page.getByText(text)).waitFor();
  }

  async openSection(name: Name): Promise<void> {
    await this.press('Open menu');
    await stillPicture(this.page);
    // The screen under the drawer may have a control of the same name.
    const candidates = this.controls(name).filter({visible: true});
    await candidates.first().waitFor();
    for (const candidate of await candidates.all()) {
      if (await isUncovered(candidate)) {
        await candidate.click();
        await stillPicture(this.page);
        return;
      }
    }
    throw new Error(`The menu has no entry "${name}".`);
  }

  async setOffline(offline: boolean): Promise<void> {
    await this.page.context().setOffline(offline);
  }

  /** Unlike going offline, the phone still believes that it has a signal. */
  async loseDatabase(): Promise<void> {
    await this.page.route(DATABASE_REQUESTS, route => route.abort());
  }

  async regainDatabase(): Promise<void> {
    await this.page.unroute(DATABASE_REQUESTS);
  }

  async shot(name: string): Promise<void> {
    await this.skeleton().waitFor({state: 'hidden'});
    await this.savePictures(name);
  }

  async shotWhileLoading(name: string): Promise<void> {
    await this.skeleton().waitFor();
    await this.savePictures(name, SKELETON_FRAMES);
  }

  private skeleton(): Locator {
    return firstVisible(this.page.getByLabel('Loading', {exact: true}));
  }

  private async savePictures(name: string, maxFrames?: number): Promise<void> {
    // A phone has no pointer to leave a hover mark.
    await this.page.mouse.move(0, 0);
    // Light comes last, so the tour goes on as it began.
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({colorScheme});
      await writeFile(
        path.join(SCREENSHOTS, `${name}-${colorScheme}.png`),
        await stillPicture(this.page, maxFrames),
      );
    }
  }

  private controls(name: Name): Locator {
    return PRESSABLE_ROLES.map(role =>
      this.page.getByRole(role, {name, exact: true}),
    ).reduce((all, next) => all.or(next));
  }
}
