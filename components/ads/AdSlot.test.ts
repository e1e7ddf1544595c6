import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTab, pressButton, pressControl } from '@/test/support/actions';
import { launchApp, launchPlayer, restartApp } from '@/test/support/launchApp';

import { SponsorBanner } from './SponsorBanner';

const queryBanner = () => screen.queryByText('Sponsor banner');

describe('placement', () => {
  test.each(['Home', 'Browse'])('%s shows a banner', async (tabName) => {
    await launchApp();

    await openTab(tabName);

    expect(queryBanner()).toBeOnTheScreen();
  });

  test('the Player shows a banner', async () => {
    await launchPlayer();

    expect(queryBanner()).toBeOnTheScreen();
  });
});

describe('the sponsor banner', () => {
  function launchWithBanner(endsAt) {
    const banner = {
      id: 1,
      text: 'Free mock test',
      imageUrl: null,
      linkUrl: 'https://example.com/mock',
      startsAt: '2027-01-01T00:00:00Z',
      endsAt,
    };
    return launchApp({
      apiData: { banners: [banner] },
      prepare: (device) => (device.AdBanner = SponsorBanner),
    });
  }

  test("opens the sponsor's link unchanged", async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await launchWithBanner('2027-02-01T00:00:00Z');

    await pressControl('link', 'Free mock test');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/mock');
  });

  test('gives way to our own offer once it has ended', async () => {
    await launchWithBanner('2027-01-02T00:00:00Z');

    expect(screen.getByText('Study without banners for one payment')).toBeOnTheScreen();
  });
});

describe('the purchase', () => {
  async function attemptPurchase(outcome) {
    const device = await launchApp();
    device.billing.outcome = outcome;
    await pressButton('Remove ads');
    await pressButton('Remove ads');
    await pressButton('Back');
    return device;
  }

  test.each([
    ['cancelled', 'Purchase cancelled.'],
    ['failed', "The purchase didn't go through. Please try again."],
    ['pending', 'Your payment is pending. Ads will go when it completes.'],
  ])('leaves the ads, with a message, when %s', async (outcome, expectedMessage) => {
    await attemptPurchase(outcome);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(queryBanner()).toBeOnTheScreen();
  });

  test('removes the ads when a pending payment completes', async () => {
    const device = await attemptPurchase('pending');

    await act(() => device.billing.completePendingPurchase());

    expect(queryBanner()).not.toBeOnTheScreen();
  });

  test('removes the ads at launch if it completed while the app was closed', async () => {
    await launchApp({ prepare: ({ billing }) => billing.setOwned(true) });

    expect(queryBanner()).not.toBeOnTheScreen();
  });

  test('is applied again by Restore', async () => {
    const device = await launchApp();
    await device.billing.setOwned(true);
    await pressButton('Remove ads');

    await pressButton('Restore purchase');

    expect(screen.getByText('Ads are removed')).toBeOnTheScreen();
  });

  test.each([
    ['the phone is offline', (device) => device.networkMonitor.setOnline(false)],
    ['the store is unreachable', (device) => (device.billing.outcome = 'failed')],
  ])('stays applied when %s', async (_description, prepare) => {
    await launchApp({ settings: { adsRemoved: true }, prepare });

    expect(queryBanner()).not.toBeOnTheScreen();
  });

  test('ends after a refund', async () => {
    const device = await attemptPurchase('purchased');
    await device.billing.setOwned(false);

    await restartApp(device);

    expect(queryBanner()).toBeOnTheScreen();
  });
});
