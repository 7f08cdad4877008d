import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shared } from '../theme/shared';
import { EXPORT_STEPS, StepCard } from './request/StepCard';

/** The way from the request to the answer, as picture cards. */
export function ExportSteps(): ReactNode {
  return (
    <View style={shared.stack}>
      {EXPORT_STEPS.map((step) => (
        <StepCard key={step} step={step} />
      ))}
    </View>
  );
}
