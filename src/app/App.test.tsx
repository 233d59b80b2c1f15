import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNativeModules, type System } from '../testing/nativeModules';

// index.js with the phone's adapters and libraries. Only their native side is
// replaced, except for gestures, animation, the camera and chart drawing.

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => 'Swipeable',
);
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: 'GestureHandlerRootView',
  GestureDetector: 'GestureDetector',
  usePanGesture: () => ({}),
  useTapGesture: () => ({}),
}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('@shopify/react-native-skia', () => ({
  Canvas: 'Canvas',
  DashPathEffect: 'DashPathEffect',
  LinearGradient: 'LinearGradient',
  Path: 'Path',
}));

// The app opens, saves and locks in its own time, so each step waits for what it needs.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const root = mkdtempSync(join(tmpdir(), 'phone app '));
let quit = () => {};
afterEach(() => quit());
afterAll(() => rmSync(root, { recursive: true }));

/** Starts the app as a new process does, on a phone that keeps its files and keychain. */
function launch(system: System, modules: object) {
  quit();
  jest.resetModules();
  jest.doMock('react-native/Libraries/Utilities/Platform', () =>
    jest.requireActual(
      `react-native/Libraries/Utilities/Platform.${system}.js`,
    ),
  );
  const {
    AppRegistry,
    AppState,
    BackHandler,
    NativeModules,
  } = require('react-native');
  const backListeners = new Set<() => boolean>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  Object.assign(NativeModules, modules);
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const React = require('react');
  const {
    act,
    fireEvent,
    render,
    waitFor,
  } = require('@testing-library/react-native/pure');
  const app = render(React.createElement(register.mock.lastCall[1]()));
  quit = app.unmount;

  const patiently = check => waitFor(check, { timeout: 20_000 });
  const find = (id: string | RegExp) =>
    patiently(() => {
      const element = app.getAllByTestId(id).at(-1);
      expect(element.props.accessibilityState?.disabled).toBeFalsy();
      return element;
    });
  async function press(...ids: (string | RegExp)[]) {
    for (const id of ids) {
      const element = await find(id);
      await act(async () => void fireEvent.press(element));
    }
  }
  return {
    press,
    patiently,
    type: async (id: string, text: string) =>
      fireEvent.changeText(await find(id), text),
    enterPin: () =>
      press(...[...'2580'].map(key => `pin-key-${key}`), 'pin-submit'),
    shows: (id: string, text: string) =>
      patiently(() => expect(app.getByTestId(id).props.children).toBe(text)),
    lacks: (id: string) =>
      patiently(() => expect(app.queryByTestId(id)).toBeNull()),
    /** What iOS reports of the screen beneath when a swipe back begins. */
    startSwipingBack: () =>
      act(async () =>
        app.UNSAFE_root.findAll(({ props }) => props.onWillAppear)
          .at(0)
          .props.onWillAppear(),
      ),
    /** The text on the lowest screen, hidden or not. */
    beneath: (id: string) =>
      app.getAllByTestId(id, { includeHiddenElements: true }).at(0).props
        .children,
    /** False if nothing takes the press, so that Android would leave the app. */
    pressBack: () =>
      act(async () =>
        [...backListeners].reverse().some(listener => listener()),
      ),
    becomes: (state: string) =>
      act(async () =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) =>
          listener(state),
        ),
      ),
  };
}

it.each(['android', 'ios'] as const)(
  'keeps, exports, locks and restores a budget on %s',
  async system => {
    const complaints = [
      jest.spyOn(console, 'error'),
      jest.spyOn(console, 'warn'),
    ];
    const { modules, sent, lastSent } = createNativeModules(
      system,
      mkdtempSync(`${root}/`),
    );
    let phone = launch(system, modules);
    const { press, type, shows, lacks, patiently } = phone;

    await press('first-run-next', 'first-run-next');
    expect(await phone.pressBack()).toBe(true);
    await lacks('first-run-skip-pin');
    expect(await phone.pressBack()).toBe(true);
    await lacks('base-currency');
    expect(await phone.pressBack()).toBe(false);
    await press('first-run-next', 'first-run-next');
    await phone.enterPin();
    await phone.enterPin();
    await press('recovery-done', 'add-first-account');
    await type('account-name', 'Bank');
    await type('account-opening', '1000');
    await press('sheet-save');
    await shows('net-worth', '€1,000.00');

    await press('tab-add');
    await type('entry-amount', '45.50');
    await press('entry-category', /^option-(?!create|search)/, 'save');
    await shows('total-expense', '€45.50');

    await press('quick-transfer', 'entry-add-account');
    await type('account-name', 'Café 寿司');
    await press('sheet-save');
    await lacks('sheet-save');
    await type('transfer-amount', '200');
    await press('save');
    await shows('net-worth', '€954.50');

    await press('all-accounts', 'add-account');
    await type('account-name', 'Purse');
    await type('account-opening', '10');
    await press('sheet-save');
    await shows('net-worth', '€964.50');
    expect(phone.beneath('net-worth')).toBe('€954.50');
    await phone.startSwipingBack();
    expect(phone.beneath('net-worth')).toBe('€964.50');
    await press('back', 'tab-transactions', 'tab-reports', 'tab-settings');

    await press('settings-export', 'format-csv', 'export-save');
    await patiently(() => expect(lastSent()).toMatch(/Café 寿司.*200\.00/));
    await press('format-pdf', 'export-share');
    await patiently(() => expect(lastSent()).toMatch(/^%PDF-.*€45\.50/s));
    await press('format-json', 'export-save');
    await patiently(() => expect(sent.size).toBe(3));
    expect(JSON.parse(lastSent()).transfers).toMatchObject([
      { amountMinor: 20000 },
    ]);

    await phone.becomes('background');
    modules.DeviceSupport.steadyNow.mockReturnValue(600_000);
    await phone.becomes('active');
    await lacks('export-save');
    expect(modules.DeviceSupport.coverInSwitcher).toHaveBeenLastCalledWith(
      true,
    );
    await phone.enterPin();
    await press('restore-pick', 'restore-confirm');
    await shows('net-worth', '€964.50');

    phone = launch(system, modules);
    await phone.enterPin();
    await phone.shows('net-worth', '€964.50');
    complaints.forEach(complaint => expect(complaint).not.toHaveBeenCalled());
  },
  // With an empty cache, Jest first compiles the whole app.
  300_000,
);
