import { createContext, type ReactNode } from 'react';

/** Content that the entry point appends to the Settings screen. */
export const SettingsFooterContext = createContext<ReactNode>(null);
