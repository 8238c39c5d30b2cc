import { AppState } from 'react-native';

/** Calls `listener` whenever the server is worth trying again. */
export const onReturn = (listener: () => void): void => {
  AppState.addEventListener('change', (state) => state === 'active' && listener());
};

/** A phone runs one copy of the app. */
export const exclusively = (pass: () => Promise<void>): Promise<void> => pass();
