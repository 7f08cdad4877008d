import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppColumn } from '../src/components/frame/AppColumn';
import { CrashScreenBoundary } from '../src/components/frame/CrashScreenBoundary';
import { DataProvider } from '../src/components/frame/DataProvider';
import { PromptProvider } from '../src/components/frame/PromptProvider';
import { PurchaseGate } from '../src/components/frame/PurchaseGate';
import { SampleBanner } from '../src/components/frame/SampleBanner';
import { Screens } from '../src/components/frame/Screens';
import { Startup } from '../src/components/frame/Startup';
import { UndoProvider } from '../src/components/frame/UndoProvider';
import { storeEntitlement } from '../src/purchase/storeEntitlement';

void preventAutoHideAsync();

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <PromptProvider>
      <AppColumn>
        <Startup>
          {(db) => (
            <CrashScreenBoundary>
              <PurchaseGate entitlement={storeEntitlement}>
                <DataProvider own={db}>
                  <SampleBanner />
                  <UndoProvider>
                    <Screens />
                  </UndoProvider>
                </DataProvider>
              </PurchaseGate>
            </CrashScreenBoundary>
          )}
        </Startup>
      </AppColumn>
    </PromptProvider>
  );
}
