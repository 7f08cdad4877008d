import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import type { SectionCounts } from '../../storage/queries/accounts';
import type { Section } from '../../storage/queries/selections';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';

type SectionHeadingProps = { section: Exclude<Section, 'main'>; counts: SectionCounts };

export function SectionHeading({ section, counts }: SectionHeadingProps): ReactNode {
  const { t, format } = useTexts();

  // "The rest" needs no heading where there is nothing else.
  if (section === 'others' && Object.keys(counts).length === 1) {
    return null;
  }

  return (
    <View style={[shared.inset, styles.heading]}>
      <AppText kind="section" role="heading" aria-level={2}>
        {t(`sections.${section}.title`)} · {format.number(counts[section] ?? 0)}
      </AppText>
      {section !== 'others' && section !== 'stillFollowed' && (
        <AppText kind="note">{t(`sections.${section}.note`)}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: 14, paddingBottom: 4 },
});
