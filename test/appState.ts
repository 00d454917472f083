import { AppState, type AppStateStatus } from 'react-native';

/** Replaces the jest-expo `AppState` mock's listeners and returns a function that changes state. */
export function mockAppState(initialState: AppStateStatus = 'active') {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = initialState;
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });

  return function setAppState(state: AppStateStatus): void {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  };
}
