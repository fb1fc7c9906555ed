import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { fontFamilies } from '../theme';
import { ConfirmProvider } from './ConfirmProvider';
import { Splash } from './Splash';
import { ToastProvider } from './ToastProvider';

const FONTS = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};

/** Provides what every shared component assumes: fonts, gestures, insets, dialogs and toasts. */
export function UiProvider({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error the system font is used, so that saved work stays reachable.
  if (!areFontsLoaded && !fontError) return <Splash />;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ConfirmProvider>
          <ToastProvider>{children}</ToastProvider>
        </ConfirmProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
