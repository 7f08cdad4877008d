import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTexts } from '../hooks/useTexts';
import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { AppText } from './AppText';
import type { MomentFieldProps } from './momentFieldProps';
import { Tappable } from './Tappable';

export function MomentField({ mode, label, value, earliest, latest, onChange }: MomentFieldProps): ReactNode {
  const { format, language } = useTexts();
  const picker = {
    mode,
    value,
    minimumDate: earliest,
    maximumDate: latest,
    onValueChange: (_: unknown, chosen: Date) => onChange(chosen),
  };

  if (Platform.OS === 'ios') {
    return <DateTimePicker {...picker} display="compact" locale={language} accessibilityLabel={label} />;
  }

  const shown = format[mode === 'date' ? 'date' : 'clock'](value.getTime() / 1000);
  return (
    <Tappable
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={[shared.centre, styles.field]}
    >
      <AppText kind="row">{shown}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 12, borderRadius: 12, backgroundColor: palette.field },
});
