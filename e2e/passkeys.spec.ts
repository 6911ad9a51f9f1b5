import { expect, expectAccessible, test } from './support/fixtures';
import { addFinding, expectDrawn, picture } from './support/media';
import { button, shown } from './support/screen';

test('a passkey is offered after a code, signs in, and no longer does once removed', async ({
  circuit,
  openAs,
}) => {
  const finding = await addFinding(circuit, await picture(80, 60).jpeg().toBuffer());
  const page = await openAs(circuit.admin);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  async function signOut() {
    await button(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(button(page, 'Send code')).toBeVisible();
  }

  await button(page, 'Add a passkey').click();
  await expect(shown(page, 'Passkey added')).toBeVisible();
  await expect(button(page, 'Not now')).toHaveCount(0);
  await button(page, 'Account').click();
  await expect(shown(page, 'Added today · never used')).toBeVisible();
  await button(page, 'Add a passkey').click();
  await expect(shown(page, 'This device already has a passkey for your account.')).toBeVisible();
  await signOut();
  await expect.poll(() => page.context().cookies()).toEqual([]);

  await button(page, 'Use a passkey').click();
  await expect(page).not.toHaveURL(/sign-in/);
  await page.goto(circuit.paths.finding(finding.id));
  await expectDrawn(button(page, 'Photo'));
  await page.goto('/account');
  await expect(shown(page, 'Added today · last used today')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove passkey Browser').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove passkey Browser')).toHaveCount(0);
  await signOut();

  await button(page, 'Use a passkey').click();
  await expect(shown(page, /That passkey was not accepted/)).toBeVisible();
});
