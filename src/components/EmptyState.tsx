import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type EmptyStateProps = { icon: IconName; title: string; body: string; children?: ReactNode };

export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactNode {
  return (
    <View style={[shared.stack, styles.frame]}>
      <View style={[shared.centre, styles.circle]}>
        <Icon name={icon} size={40} color="accentInk" />
      </View>
      <AppText kind="header" role="heading" centred>
        {title}
      </AppText>
      <AppText color="mutedInk" centred style={styles.body}>
        {body}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', paddingVertical: 28 },
  circle: { alignSelf: 'center', width: 88, height: 88, borderRadius: 44, backgroundColor: palette.field },
  body: { marginBottom: 8 },
});
