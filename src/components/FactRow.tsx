import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared } from '../theme/shared';
import { AppText } from './AppText';

type FactRowProps = { label: string; note?: string; danger?: boolean; children: ReactNode };

/** A label with its value, or with a control. */
export function FactRow({ label, note, danger, children }: FactRowProps): ReactNode {
  return (
    <View style={[shared.line, shared.ruled, styles.row]}>
      <View style={styles.label}>
        <AppText color="mutedInk">{label}</AppText>
        {note ? <AppText kind="note">{note}</AppText> : null}
      </View>
      {typeof children === 'string' ? (
        <AppText kind="row" color={danger ? 'danger' : 'ink'}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', alignContent: 'center', rowGap: 2 },
  label: { flexShrink: 1 },
});
