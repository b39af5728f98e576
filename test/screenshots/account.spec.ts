import { kebabCase } from 'es-toolkit';
import { test } from '../support/browser/screenshot-fixtures';

test('sign-in', async ({ openPhone, appLocale, t, captureScreen }) => {
  const phone = await openPhone(null);
  await captureScreen('sign-in', phone.getButton(t('auth:createAccount')));
  await phone.page.getByRole('textbox').first().fill(`alex.${appLocale}@example.com`);
  await phone.page.locator('input[type=password]').fill('wrong-password');
  await phone.page.keyboard.press('Enter');
  await captureScreen('sign-in-error', phone.page.getByRole('alert'));
  await phone.getButton(t('auth:forgotPassword')).click();
  await captureScreen('reset-password', phone.getButton(t('auth:code.send')));
  await phone.page.locator('input[type=password]:visible').fill('a-new-password');
  await phone.getButton(t('auth:code.send')).click();
  await captureScreen('enter-code', phone.getButton(t('auth:code.resend')));
  await phone.restartApp('/sign-up');
  await phone.getButton(t('auth:code.send')).click();
  await captureScreen('sign-up-errors', phone.page.getByRole('alert'));
});

test('onboarding', async ({ openPhone, server, appLocale, t, captureScreen }) => {
  const phone = await openPhone(await server.createUser({ locale: appLocale, isOnboarded: false }));
  await captureScreen('onboarding-language', phone.getText('Deutsch'));
  await phone.getButton(t('common:actions.continue')).click();
  await phone.getButton(t('settings:homeAirport')).click();
  await phone.page.getByRole('searchbox').fill('london');
  await captureScreen('airport-picker', phone.getText('LHR'));
  await phone.getText('LHR').click();
  await captureScreen('onboarding-airport', phone.getButton(t('common:actions.continue')));
  await phone.getButton(t('common:actions.continue')).click();
  for (const permission of ['location', 'notifications', 'camera']) {
    await captureScreen(
      `onboarding-${permission}`,
      phone.getText(t(`settings:permissions.${permission}.title`)),
    );
    await phone.getButton(t('settings:onboarding.skip')).click();
  }
});

test('settings', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, {
    path: '/settings',
    storage: { 'permission:camera': 'blocked', 'permission:location': 'granted' },
  });
  await captureScreen('settings', phone.getText('Alex Morgan'));
  await phone.getButton(t('auth:signOut.action')).scrollIntoViewIfNeeded();
  await captureScreen('settings-end', phone.getButton(t('auth:signOut.action')));
  await phone.getText('Alex Morgan').click();
  await captureScreen('profile', phone.getButton(t('settings:profile.addPassport')));
});

test('preferences', async ({ openPhone, server, appLocale, t, captureScreen }) => {
  const phone = await openPhone(await server.createUser({ locale: appLocale }), { path: '/settings' });
  for (const key of ['language', 'homeCurrency', 'appearance']) {
    await phone.getButton(t(`settings:${key}`)).click();
    await captureScreen(`settings-${kebabCase(key)}`, phone.page.getByRole('dialog'));
    await phone.getButton(t('common:actions.close')).click();
  }
});

test('refused token', async ({ openPhone, server, t, captureScreen }) => {
  const phone = await openPhone({ ...(await server.createUser()), token: 'revoked' });
  await captureScreen('sign-in-expired', phone.getText(t('auth:sessionExpired.title')));
  await phone.getButton(t('auth:codeSignIn.title')).click();
  await captureScreen('sign-in-with-code', phone.getButton(t('auth:code.send')));
});

test('data credits', async ({ openPhone, demo, captureScreen }) => {
  const phone = await openPhone(demo.traveller, { path: '/credits' });
  await captureScreen('credits', phone.getText('GeoNames'));
});
