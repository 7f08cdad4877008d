import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';

import { palette } from '../../theme/palette';
import { COLUMN_WIDTH, shared } from '../../theme/shared';

type AppColumnProps = { children: ReactNode };

/** Keeps every screen clear of the status bar and the keyboard, and phone-wide in a browser. */
export function AppColumn({ children }: AppColumnProps): ReactNode {
  return (
    <GestureHandlerRootView style={styles.desk}>
      <StatusBar style="dark" />
      <KeyboardAvoidingView behavior="padding" style={[shared.page, styles.column]}>
        <SafeAreaView edges={['top']} style={shared.fill}>
          {children}
        </SafeAreaView>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', backgroundColor: palette.desk },
  column: { width: '100%', maxWidth: COLUMN_WIDTH },
});
