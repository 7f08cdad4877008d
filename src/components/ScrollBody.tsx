import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { shared } from '../theme/shared';

type ScrollBodyProps = { children: ReactNode };

export function ScrollBody({ children }: ScrollBodyProps): ReactNode {
  return (
    <ScrollView
      style={shared.fill}
      contentContainerStyle={shared.scrollContent}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      {children}
    </ScrollView>
  );
}
