import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, layOutCanvas, pressElement, renderApp, settleApp } from './renderApp';

const CAMERA_SETTLE_MS = 600;

export async function finishCameraAnimation() {
  await advanceTime(CAMERA_SETTLE_MS);
  await settleApp();
}

/** Launches the app on a map route, with a canvas that fills the window. */
export async function renderMap(path: string, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ path, ...options });
  const { width, height } = Dimensions.get('window');
  await layOutCanvas(width, height);
  await finishCameraAnimation();
  return app;
}

export async function typeMapQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await settleApp();
}

export async function openFirstSearchResult(query: string) {
  await typeMapQuery(query);
  await pressElement(within(screen.getAllByTestId('map-search-result')[0]).getByRole('button'));
  await finishCameraAnimation();
}

/** Returns the map position at the centre of the window, in whole map pixels. */
export function getViewCenter() {
  const { width, height } = Dimensions.get('window');
  const { transform } = getAnimatedStyle(screen.getByTestId('pan-zoom-content'));
  const { translateX, translateY, scale } = Object.assign({}, ...transform);
  return {
    x: Math.round((width / 2 - translateX) / scale),
    y: Math.round((height / 2 - translateY) / scale),
  };
}

export function getMapSheet() {
  return within(screen.getByTestId('map-sheet'));
}

export function listMarkerLabels(): string[] {
  return screen.queryAllByTestId(/^map-marker-/).map(({ props }) => props.accessibilityLabel);
}
