import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { toast } from 'sonner-native';

import { App } from '@/App';
import type { Services } from '@/services/services';
import { useStorageFaultStore } from '@/stores/storageFaultStore';
import type { PlayerProgress } from '@/types/progress';

import { createProgress } from './builders';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { encodePlayerEntries } from './playerEntries';
import { RECORDING_TIME } from './recordings';
import { createFakeServices } from '../../dev/fakeServices';
import { parseScenario, type Scenario, setScenario } from '../../dev/scenario';

type RenderOptions = {
  /** The link path that the app is launched with. */
  path?: string;
  scenario?: Partial<Scenario>;
  /** Replaces the corresponding fakes of the dev entry. */
  services?: Partial<Services>;
  storage?: MemoryStorage;
  /** Written to `storage` before the launch. */
  progress?: Partial<PlayerProgress>;
};

const SETTLE_STEP_COUNT = 4;
const SETTLE_STEP_MS = 20;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(RECORDING_TIME) });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending promises, effects and short timers. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) await advanceTime(SETTLE_STEP_MS);
}

/** Launches the whole app on the dev entry's fakes, with a fake clock at `RECORDING_TIME`. */
export async function renderApp({
  path = '/',
  scenario,
  services,
  storage = createMemoryStorage(),
  progress,
}: RenderOptions = {}) {
  // Mobile data by default, since Wi-Fi prefetches the points of every map.
  setScenario({ ...parseScenario(''), network: 'cellular', ...scenario });
  useStorageFaultStore.setState({ faults: [] });
  toast.dismiss();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`keepsack:/${path}`);
  jest.mocked(AppState.addEventListener).mockClear();
  if (progress) {
    const [[key, json]] = encodePlayerEntries({ progress: createProgress(progress) });
    storage.values.set(key, json);
  }

  render(<App services={{ ...createFakeServices(storage), ...services }} />);
  await settleApp();

  /** Force-closes the app and launches it again on the same storage and services. */
  async function restartApp(options: RenderOptions = {}) {
    screen.unmount();
    return renderApp({ services, storage, ...options });
  }

  return { storage, restartApp };
}

/** Moves the clock by `durationMs` without running timers, then returns the app to the foreground. */
export async function resumeAppAfter(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });
  await settleApp();
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await settleApp();
}

export async function pressRole(role: string, name: string | RegExp) {
  await pressElement(screen.getByRole(role, { name }));
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

/** Reports a phone-sized layout for the canvas on the current screen. */
export async function layOutCanvas(width = 390, height = 600) {
  fireEvent(screen.getByTestId('pan-zoom-viewport'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
  await settleApp();
}
