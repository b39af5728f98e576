import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { profilesTable } from '@business-travel/domain/accounts';
import { pressButton, renderApp } from '@business-travel/test/app/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

describe('SettingsScreen', () => {
  it('switches to the chosen language', async () => {
    await renderApp('/settings');
    await pressButton('Language');

    fireEvent.press(screen.getByRole('radio', { name: '日本語' }));

    expect(await screen.findByText('サインアウト')).toBeOnTheScreen();
  });

  it('warns about unsynced changes before signing out', async () => {
    const { adapters } = await renderApp('/settings', { records: { trips: [buildTrip()] } });

    await pressButton('Sign out');

    await screen.findByText('Create account');
    expect(adapters.dialogs.shownConfirmations[0].message).toContain('Changes not synced yet');
  });
});

describe('OnboardingScreen', () => {
  it.each([
    ['homeCurrency', 'USD'],
    ['units', 'imperial'],
  ])('takes %s from the home airport', async (field, expected) => {
    const app = await renderApp('/', { profile: { isOnboarded: false, homeAirport: 'JFK' } });

    for (const label of ['Continue', 'Continue', 'Skip for now', 'Skip for now', 'Skip for now'])
      await pressButton(label);

    await screen.findByText('No trips yet');
    expect(await app.listRecords(profilesTable)).toMatchObject([{ [field]: expected }]);
  });
});
