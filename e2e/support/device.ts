import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import QRCode from 'qrcode';
import { PASSWORD } from './team';

export function pictureOfCode(text, options = {}) {
  return QRCode.toBuffer(text, { scale: 4, ...options });
}

/** One browser context, standing for one phone. */
export class Device {
  /** Uncaught errors, and calls to any host but the app's own server. */
  faults = [];

  constructor(
    readonly context,
    readonly page,
  ) {}

  static async open(browser, address, options = {}) {
    const context = await browser.newContext({ baseURL: address, ...options });
    await context.addInitScript({ path: fileURLToPath(new URL('camera.js', import.meta.url)) });
    const device = new Device(context, await context.newPage());
    const isForeign = (url) => /^(https?|wss?):$/.test(url.protocol) && url.origin !== address;
    context.on(
      'request',
      (request) => isForeign(new URL(request.url())) && device.faults.push(`Called ${request.url()}`),
    );
    context.on('weberror', (error) => device.faults.push(error.error().stack));
    // The page's own policy stops a foreign call before it becomes a request.
    context.on('console', (line) => /Content.Security.Policy/.test(line.text()) && device.faults.push(line.text()));
    await device.page.goto('/');
    return device;
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A unit's or a record's row. */
  row(name) {
    return this.page.getByRole('button', { name: `${name},` });
  }

  field(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  heading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  async fill(fields) {
    for (const [name, text] of Object.entries(fields)) await this.field(name).fill(text);
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async signIn(member) {
    await this.fill({ 'E-mail': member.user.email, Password: PASSWORD });
    await this.tap('Sign in');
    await this.synced();
  }

  /** On any tab. */
  async synced() {
    await expect(this.text(/^Synced$/)).toBeVisible();
  }

  /** As when the signal comes back: a sync starts at once. */
  async reconnect() {
    await this.context.setOffline(true);
    await this.context.setOffline(false);
  }

  async goOffline() {
    await this.context.setOffline(true);
  }

  /** Holds these PNGs side by side before the camera; with none, it looks away. */
  async show(...pictures) {
    const sources = pictures.map((picture) => `data:image/png;base64,${picture.toString('base64')}`);
    await this.page.evaluate((all) => window.camera.show(all), sources);
  }

  async showCodes(...texts) {
    await this.show(...(await Promise.all(texts.map((text) => pictureOfCode(text)))));
  }

  /** Resolves once the app has examined this many more frames. */
  async looks(count) {
    const target = count + (await this.page.evaluate(() => window.camera.looks));
    await expect
      .poll(() => this.page.evaluate(() => window.camera.looks), { intervals: [50] })
      .toBeGreaterThanOrEqual(target);
  }

  async lookAway() {
    await this.show();
    await this.looks(3);
    await this.page.waitForTimeout(800);
  }

  /** From any tab. */
  async scan(text) {
    await this.showCodes(text);
    await this.openTab('Scan QR');
  }

  /** Presses a button that opens the file picker, and picks these `{name, mimeType, buffer}` files. */
  async pick(button, ...files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(files);
  }
}
