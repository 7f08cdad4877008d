import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

type SwitchRowProps = { label: string; note?: string; value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch: the platform's own is too small a target. */
export function SwitchRow({ label, note, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Tappable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={shared.line}>
      <View style={shared.fill}>
        <AppText kind="row">{label}</AppText>
        {note ? <AppText kind="note">{note}</AppText> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: palette.faint },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accentInk },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: palette.page },
});
