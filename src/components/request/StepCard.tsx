import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { StepPicture, type ExportStep } from './StepPicture';

export const EXPORT_STEPS: ExportStep[] = ['request', 'download', 'open'];

type StepCardProps = { step: ExportStep };

export function StepCard({ step }: StepCardProps): ReactNode {
  const { t } = useTexts();
  const number = EXPORT_STEPS.indexOf(step) + 1;

  return (
    <View style={[shared.line, styles.card]}>
      <StepPicture step={step} />

      <View style={[shared.fill, styles.words]}>
        <AppText kind="row" role="heading" aria-level={2}>
          {number}. {t(`steps.${step}.title`)}
        </AppText>
        <AppText kind="note">{t(`steps.${step}.note`)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: 8,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: 14,
    backgroundColor: palette.wash,
  },
  words: { gap: 2 },
});
