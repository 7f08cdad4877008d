import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { ScrollBody } from './ScrollBody';
import { TitleBar } from './TitleBar';

type PushedScreenProps = {
  title: string;
  children?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** The content is a list, which scrolls itself. */
  list?: boolean;
};

export function PushedScreen({ title, children, footer, list }: PushedScreenProps): ReactNode {
  return (
    <SafeAreaView edges={['bottom']} style={shared.page}>
      <TitleBar title={title} />
      {list ? children : <ScrollBody>{children}</ScrollBody>}
      {footer ? <View style={[shared.inset, shared.stack, styles.footer]}>{footer}</View> : null}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: 12, borderTopWidth: 1, borderTopColor: palette.hairline },
});
