import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { AppText } from './AppText';
import { Icon } from './Icon';

type CalloutProps = { tone?: keyof typeof TONES; title?: string; body: string; children?: ReactNode };

const TONES = {
  info: { icon: 'information-circle-outline', ink: 'accentInk', wash: palette.wash },
  good: { icon: 'checkmark-circle-outline', ink: 'accentInk', wash: palette.wash },
  caution: { icon: 'warning-outline', ink: 'caution', wash: palette.cautionWash },
  danger: { icon: 'close-circle-outline', ink: 'danger', wash: palette.dangerWash },
} as const;

export function Callout({ tone = 'info', title, body, children }: CalloutProps): ReactNode {
  const { icon, ink, wash } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[shared.stack, styles.card, { backgroundColor: wash }]}
    >
      <View style={styles.message}>
        <Icon name={icon} color={ink} />
        <View style={[shared.fill, styles.words]}>
          {title ? <AppText kind="row">{title}</AppText> : null}
          <AppText>{body}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 14, padding: 14 },
  message: { flexDirection: 'row', gap: 10 },
  words: { gap: 2 },
});
