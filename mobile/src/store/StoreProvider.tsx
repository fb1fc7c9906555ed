import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { Provider, useSelector } from 'react-redux';
import { AuthController, type AuthState } from '../auth/AuthController';
import { usePorts } from '../device/PortsContext';
import type { RootState } from './createPersistedStore';

const AuthControllerContext = createContext<AuthController | null>(null);
const AuthStateContext = createContext<AuthState>({ status: 'loading' });

export const useAppSelector = useSelector.withTypes<RootState>();

/** Renders `children` in every state. They remount when a user signs in or out. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const ports = usePorts();
  const [controller] = useState(() => new AuthController(ports));
  const state = useSyncExternalStore(controller.subscribe, controller.getState);

  useEffect(() => {
    void controller.loadSession();
  }, [controller]);

  return (
    <AuthControllerContext value={controller}>
      <AuthStateContext value={state}>
        {state.status === 'signedIn' ? (
          <Provider store={state.userStore.redux}>{children}</Provider>
        ) : (
          children
        )}
      </AuthStateContext>
    </AuthControllerContext>
  );
}

/** The only store hook that works before sign-in. */
export function useAuth() {
  const controller = useContext(AuthControllerContext);
  const state = useContext(AuthStateContext);
  if (!controller) throw new Error('useAuth requires a StoreProvider');
  return {
    status: state.status,
    /** The user whose session the server ended, until the next sign-in. */
    expiredUser: state.status === 'signedOut' ? state.expiredUser : null,
    forgotPasswordUrl: controller.authApi.forgotPasswordUrl,
    signIn: controller.signIn,
    signOut: controller.signOut,
    retryLoad: controller.loadSession,
  };
}

function useSignedInState() {
  const state = useContext(AuthStateContext);
  if (state.status !== 'signedIn') {
    throw new Error(`Store hooks require status signedIn, but it is ${state.status}`);
  }
  return state;
}

export function useCurrentUser() {
  return useSignedInState().user;
}

export function useUserStore() {
  return useSignedInState().userStore;
}
