import { AppState as NativeAppState, type AppStateStatus } from 'react-native';
import type { AppState, Visibility } from '../platform/AppState';

export const systemAppState: AppState = {
  current: () => visibilityOf(NativeAppState.currentState),
  onChange(listener) {
    const subscription = NativeAppState.addEventListener('change', status =>
      listener(visibilityOf(status)),
    );
    return () => subscription.remove();
  },
};

/** The status can be `unknown` at launch, and only the user ever launches this app. */
function visibilityOf(status: AppStateStatus): Visibility {
  return status === 'inactive' || status === 'background' ? status : 'active';
}
