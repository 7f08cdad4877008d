import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** The settings of Instagram's form whose defaults are wrong for this app, in the form's order. */
export const EXPORT_SETTINGS = ['contents', 'range', 'format'] as const;

type SettingRowProps = { setting: (typeof EXPORT_SETTINGS)[number] };

function SettingRow({ setting }: SettingRowProps): ReactNode {
  const { t } = useTexts();
  const label = t(`steps.${setting}.label`);
  const wrong = t(`steps.${setting}.wrong`);
  const right = t(`steps.${setting}.right`);

  return (
    <View
      accessible
      role="group"
      aria-label={t('request.change', { label, wrong, right })}
      style={styles.row}
    >
      <View style={styles.caption}>
        <AppText kind="chip">{label}</AppText>
        <AppText kind="note" style={styles.wrong}>
          {wrong}
        </AppText>
      </View>

      <View style={[shared.line, styles.field]}>
        <AppText kind="row" style={shared.fill}>
          {right}
        </AppText>
        <Icon name="checkmark" size={20} color="accentInk" />
      </View>
    </View>
  );
}

/** A drawing of the three rows to change in Instagram's form: each default struck out, over the right value. */
export function ExportSettings(): ReactNode {
  return (
    <View style={styles.form}>
      {EXPORT_SETTINGS.map((setting) => (
        <SettingRow key={setting} setting={setting} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  form: {
    gap: 12,
    padding: 14,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: 14,
    backgroundColor: palette.wash,
  },
  row: { gap: 4 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  wrong: { textDecorationLine: 'line-through' },
  field: {
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderWidth: 1.5,
    borderColor: palette.accent,
    borderRadius: 10,
    backgroundColor: palette.page,
  },
});
