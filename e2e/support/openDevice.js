// No server listens on this port, so a test without one cannot reach another's.
const UNUSED_API_URL = 'http://127.0.0.1:1';
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/**
 * Opens the preview in `page` as a new install, and returns the controls that
 * a person has outside the app: the clock, the network and the app switcher.
 * `now` (ISO 8601) sets the clock, which then keeps running.
 */
export async function openDevice(
  page,
  { apiUrl = UNUSED_API_URL, now, showsWelcome = false } = {},
) {
  /** Runs `action(device, argument)` in the page; see dev/preview.jsx. */
  async function run(action, argument) {
    const handle = await page.waitForFunction(() => window.device, null, {
      polling: 50,
    });
    return handle.evaluate(action, argument);
  }

  async function reloadThrough(methodName) {
    const loaded = page.waitForEvent('load');
    await run((device, name) => {
      device[name]();
    }, methodName);
    await loaded;
  }

  const launch = () =>
    run(async device => {
      await device.launch();
      await device.loadServices();
    });

  await page.addInitScript(() => {
    if (!sessionStorage.getItem('isInstalled')) {
      sessionStorage.setItem('isInstalled', 'true');
      sessionStorage.setItem('tideleaf.first.isKilled', 'true');
    }
  });
  await page.goto(`${process.env.PREVIEW_URL}preview.html?api=${apiUrl}`);
  await run(
    async (device, options) => {
      const { clock } = device.platform;
      if (options.now) {
        clock.advance(Date.parse(options.now) - clock.now());
      }
      const { settings } = await device.loadServices();
      settings.set({ key: 'hasSeenWelcome' }, !options.showsWelcome);
    },
    { now, showsWelcome },
  );
  await launch();

  return {
    page,
    run,
    launch,
    kill: () => reloadThrough('kill'),
    reinstall: () => reloadThrough('reset'),

    async restart() {
      await reloadThrough('kill');
      await launch();
    },

    openTab: name => page.getByRole('tab', { name }).click(),
    loadSampleJournal: () => run(device => device.loadSampleJournal()),
    advanceClock: durationMs =>
      run(({ platform }, ms) => platform.clock.advance(ms), durationMs),
    setAppState: state =>
      run(({ platform }, next) => platform.appState.setState(next), state),
    setOnline: isOnline =>
      run(({ platform }, next) => platform.network.setOnline(next), isOnline),
    setDiskFull: isFull =>
      run(({ platform }, next) => {
        platform.disk.isFull = next;
      }, isFull),

    /** Sets the cached Pro flag only, without a purchase or an account. */
    setPro: isPro =>
      run(
        ({ platform, services }, durationMs) =>
          services.entitlement.setExpiresAt(platform.clock.now() + durationMs),
        isPro ? YEAR_MS : -1,
      ),
  };
}
