import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { ACCEPTED_SETTINGS } from '@test/fixtures/settings';
import { InMemoryStorage } from '@test/in-memory-storage';
import { advanceTime, createStorage, renderApp } from '@test/render-app';
import { enterQtc, fillFields, getField, pressButton, selectTab } from '@test/screen-actions';

describe('launch', () => {
  it.each([
    ['the notice', new InMemoryStorage()],
    ['Scales', createStorage()],
  ])('hides the splash screen when it opens %s', async (_screenName, storage) => {
    await renderApp('/', storage);
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('keeps the splash screen while the settings load', async () => {
    await renderApp('/', { get: () => new Promise(() => {}) });
    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  it('leaves no screen behind Scales for the Android Back button', async () => {
    await renderApp('/', new InMemoryStorage());
    await pressButton('I understand');
    expect(router.canGoBack()).toBe(false);
  });
});

describe('first-launch notice', () => {
  it('acceptance check 1: leads to two cards without history', async () => {
    await renderApp('/', new InMemoryStorage());
    await pressButton('I understand');
    expect(screen.getAllByText('No history')).toHaveLength(2);
  });

  it('states the review date with the kind of review', async () => {
    await renderApp('/', new InMemoryStorage());
    expect(screen.getByText('Last clinically reviewed 9 Jan 2027')).toBeVisible();
    expect(screen.getByText(/Not yet signed off by a clinician/)).toBeVisible();
  });

  it('stores the acceptance and nothing else', async () => {
    const storage = await renderApp('/', new InMemoryStorage());
    await pressButton('I understand');
    expect([...storage.values]).toEqual([['settings', JSON.stringify(ACCEPTED_SETTINGS)]]);
  });

  it('returns when the review date has changed', async () => {
    await renderApp(
      '/',
      createStorage({ settings: { ...ACCEPTED_SETTINGS, acceptedReviewDate: '2026-01-01' } }),
    );
    expect(screen).toHavePathname('/notice');
  });

  it.each(['/qtc', '/scales/PHQ9', '/drug-picker?rowId=1', '/unknown'])(
    'is not bypassed by launching at %s',
    async (url) => {
      await renderApp(url, new InMemoryStorage());
      expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'I understand' })]);
    },
  );

  it('leads to Scales after a launch by deep link', async () => {
    await renderApp('/qtc', new InMemoryStorage());
    await pressButton('I understand');
    expect(screen).toHavePathname('/');
  });

  it('is not bypassed by a link while it is open', async () => {
    await renderApp('/', new InMemoryStorage());
    act(() => router.navigate('/qtc'));
    await advanceTime(50);
    expect(screen).toHavePathname('/notice');
  });
});

describe('unreadable settings', () => {
  it('are written afresh on acceptance, without a change to history', async () => {
    const storage = await renderApp(
      '/',
      new InMemoryStorage({ settings: 'corrupt', scaleEntries: 'untouched' }),
    );
    await pressButton('I understand');
    expect([storage.readJson('settings'), storage.readJson('scaleEntries')]).toEqual([
      ACCEPTED_SETTINGS,
      'untouched',
    ]);
  });

  it('do not block the calculators when the write fails too', async () => {
    const storage = new InMemoryStorage();
    storage.failingCalls.add('get settings').add('set settings').add('get scaleEntries');
    await renderApp('/', storage);
    await pressButton('I understand');
    await selectTab('QTc');
    await enterQtc('400', '75', 'Male');
    expect(screen.getByText('447.2')).toBeVisible();
  });
});

describe('tabs', () => {
  it('keep inputs across a switch', async () => {
    await renderApp('/qtc');
    fillFields({ 'Measured QT': '400' });
    await selectTab('BMI');
    await selectTab('QTc');
    expect(getField('Measured QT')).toHaveDisplayValue('400');
  });

  it('stay visible on a pushed screen', async () => {
    await renderApp('/scales/PHQ9');
    expect(screen.getByRole('tab', { name: 'Scales' })).toBeSelected();
  });

  it('return to their first screen when pressed again', async () => {
    await renderApp('/qtc/measuring');
    await selectTab('QTc');
    expect(screen).toHavePathname('/qtc');
  });
});

describe.each([
  '/unknown',
  '/scales/BDI',
  '/scales/constructor/trends',
  '/about/unknown',
  '/drug-picker?rowId=x',
])('the invalid route %s', (url) => {
  it('shows the not-found screen', async () => {
    await renderApp(url);
    expect(screen.getByText('This screen does not exist')).toBeVisible();
  });

  it('leads back to a tab', async () => {
    await renderApp(url);
    await pressButton('Go back');
    expect(screen.getByRole('heading', { name: /^(Scales|About)$/ })).toBeVisible();
  });
});

describe('error boundary', () => {
  let spies;

  beforeEach(async () => {
    await renderApp('/qtc');
    spies = [
      jest.spyOn(console, 'error').mockImplementation(),
      jest.spyOn(Math, 'cbrt').mockImplementation(() => {
        throw new Error('Simulated render error');
      }),
    ];
    await enterQtc('400', '75', 'Male');
  });

  afterEach(() => spies.forEach((spy) => spy.mockRestore()));

  it('replaces a screen that throws', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  it('recovers from an error that the inputs cause', async () => {
    await pressButton('Clear inputs and try again');
    expect(screen.getAllByRole('tab')).toHaveLength(5);
  });
});
