import type { ReactNode } from 'react';

import { useTexts } from '../hooks/useTexts';
import { AppText } from './AppText';
import { Section } from './Section';
import { Steps } from './Steps';

const STEPS = ['request', 'contents', 'range', 'format', 'download'] as const;
/** The settings whose defaults are wrong for this app. */
const STRESSED: readonly string[] = ['contents', 'range', 'format'];

export function ExportSteps(): ReactNode {
  const { t } = useTexts();
  const steps = STEPS.map((step, index) => ({
    mark: <AppText kind="chip">{index + 1}</AppText>,
    title: t(`steps.${step}.title`),
    note: t(`steps.${step}.note`),
    stressed: STRESSED.includes(step),
  }));
  return (
    <Section title={t('steps.title')}>
      <Steps steps={steps} />
    </Section>
  );
}
