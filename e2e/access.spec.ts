import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

/** Runs in the page. */
function controlsUnder48Points() {
  const controls = document.querySelectorAll(
    '[role=button], [role=tab], [role=radio], [role=checkbox], input, textarea',
  );
  return [...controls]
    .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 48)
    .map((control) => control.ariaLabel);
}

async function expectAccessible({ page }, screen) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21aa']).analyze();
  expect
    .soft(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      screen,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(controlsUnder48Points), screen).toEqual([]);
}

test('on a small phone every screen meets WCAG AA, and no touch target is under 48 points', async ({
  admin,
  openDevice,
}) => {
  test.slow();
  await admin.invite();
  const [loader] = await admin.addUnits([
    { name: 'Loader 7', qrValue: 'TAG-7', serialNumber: 'KX8841207' },
    { name: 'Yellow loader', qrValue: 'TAG-7' },
  ]);
  await admin.addRecord(loader, { title: 'Radio' });
  const phone = await openDevice(undefined, SMALL_PHONE);

  const tour = {
    'sign-up with errors': () => phone.tap('Create account', 'Sign up'),
    'sign-in': () => phone.tap('Back'),
    'equipment list': () => phone.signIn(admin),
    'label sheets': () => phone.tap('Print labels'),
    team: () => phone.tap('Back').then(() => phone.openTab('Team')),
    scanner: () => phone.openTab('Scan QR'),
    'unknown code': () => phone.showCodes('S/N KX8841207').then(() => phone.row('Loader 7').waitFor()),
    picker: () => phone.tap('Link to existing unit'),
    question: () => phone.row('Loader 7').click(),
    unit: () => phone.tap('Cancel', 'Back').then(() => phone.row('Loader 7').click()),
    'unit form': () => phone.tap('Edit unit'),
    label: () => phone.tap('Print label'),
    record: () => phone.tap('Back').then(() => phone.row('Radio').click()),
    editor: () => phone.tap('Edit', 'Add detail', 'Add step', 'Submit'),
  };
  for (const [screen, open] of Object.entries(tour)) {
    await open();
    await expectAccessible(phone, screen);
  }
});
