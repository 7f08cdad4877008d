import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { TextField } from './TextField';

type PassphraseFieldProps = TextInputProps & { label: string; error?: string };

/** For a backup's password, the only secret that the app ever takes. Autofill would offer real logins. */
export function PassphraseField({ label, error, ...input }: PassphraseFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppText kind="chip">{label}</AppText>
      <TextField label={label} secureTextEntry autoComplete="off" importantForAutofill="no" {...input} />
      {error ? (
        <AppText kind="chip" color="danger" role="alert">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
