import { type Config, type Route, routes } from '@dalmasil/contract';
import type { Locale } from '@dalmasil/saju/types';
import { expect, type Locator, type Page } from '@playwright/test';
import { worded } from './wording';

export interface Scene {
  name: string;
  page: Page;
  /** What lies below the fold is worth seeing too. */
  whole?: boolean;
  /** What to scroll to the top for the picture. */
  from?: Locator;
}

type Role = Parameters<Page['getByRole']>[0];
/** A locale key, or a pattern for text that has none. */
type Name = string | RegExp;

/** A phone on a tour. Things are named by their locale keys, so one tour serves both languages. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly locale: Locale,
    private readonly visit: (scene: Scene) => Promise<void>,
  ) {}

  private pattern(name: Name) {
    return typeof name === 'string' ? worded(name, this.locale) : name;
  }

  /** Of several, the last, which is the one in a sheet or dialog. */
  find(role: Role, name: Name = /(?:)/) {
    return this.page.getByRole(role, { name: this.pattern(name) }).last();
  }

  text(name: Name) {
    return this.page.getByText(this.pattern(name)).filter({ visible: true }).last();
  }

  tap(name: Name, role: Role = 'button') {
    return this.find(role, name).click();
  }

  type(name: Name, text: string) {
    return this.find('textbox', name).fill(text);
  }

  /** From the next page on, the server's public settings come with these changes. */
  async configure(changes: Partial<Config>) {
    const config = await (await this.page.request.get(routes.config.path)).json();
    await this.page.route(routes.config.path, (request) =>
      request.fulfill({ json: { ...config, ...changes } }),
    );
  }

  /** A scene, once `sign` shows that it has arrived. */
  async show(name: string, sign: Name | Locator, view: Pick<Scene, 'whole' | 'from'> = {}) {
    const isText = typeof sign === 'string' || sign instanceof RegExp;
    await expect(isText ? this.text(sign) : sign, name).toBeVisible();
    await this.comeToRest(name);
    await this.visit({ name, page: this.page, ...view });
  }

  /** A card that lies too far down for `whole` to reach on a small phone. */
  async showBelow(name: string, heading: Name) {
    await this.show(name, this.find('heading', heading), { from: this.find('heading', heading) });
  }

  /** A sheet or dialog that a button opens. It is closed afterwards. */
  async showOverlay(name: string, button: Name, sign?: Name | Locator) {
    await this.tap(button);
    await this.show(name, sign ?? this.find('dialog'));
    await this.dismiss();
  }

  async dismiss() {
    const dialog = await this.find('dialog').elementHandle();
    await this.page.keyboard.press('Escape');
    await dialog?.waitForElementState('hidden');
  }

  /** Opens a screen while its requests at and under `route` hang, lets them fail, and then opens it for real. */
  async showWaitAndFailure(name: string, path: string, route: Route) {
    const stalled = new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}(/|$)`);
    const json = {
      type: 'about:blank',
      status: 500,
      code: 'internal',
      title: 'Internal error',
      detail: 'Failed on purpose.',
    };
    let fail = () => {};
    const failing = new Promise<void>((resolve) => (fail = resolve));
    const isStalled = (url: URL) => stalled.test(url.pathname);
    await this.page.route(isStalled, (request) => failing.then(() => request.fulfill({ status: 500, json })));

    await this.page.goto(path);
    await this.show(`${name}, loading`, this.find('progressbar'));
    fail();
    await this.show(`${name}, failed`, this.find('button', 'common.retry'));
    await this.page.unroute(isStalled);
    await this.page.reload();
  }

  async showOffline(name: string) {
    await this.setOffline(true);
    await this.show(`${name}, offline`, 'common.offline');
    await this.setOffline(false);
  }

  async setOffline(offline: boolean) {
    await this.page.context().setOffline(offline);
    await expect(this.text('common.offline')).toBeVisible({ visible: offline });
  }

  /** Tours ask for reduced motion, so anything but a spinner that keeps moving fails here. */
  private async comeToRest(name: string) {
    const isStill = async () => {
      const before = document.body.innerHTML;
      for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
      const spinners = [...document.querySelectorAll('[role=progressbar]')];
      const allowed = spinners.flatMap((spinner) => spinner.getAnimations({ subtree: true }));
      const animated = document
        .getAnimations()
        .some((each) => each.playState === 'running' && !allowed.includes(each));
      return !animated && document.body.innerHTML === before;
    };
    await expect.poll(() => this.page.evaluate(isStill), `"${name}" stands still`).toBe(true);
  }
}
