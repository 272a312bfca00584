import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { settleApp } from './renderApp';

/** Delivers a link to the running app. */
export async function openLink(path: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => listener({ url: `keepsack:/${path}` }));
  await settleApp();
}
