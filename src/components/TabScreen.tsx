import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQuery } from '../hooks/useQuery';
import { readLatestSnapshots } from '../storage/record/snapshots';
import { shared } from '../theme/shared';
import { AppText } from './AppText';
import { ScrollBody } from './ScrollBody';

type TabScreenProps = {
  title: string;
  children?: ReactNode;
  actions?: ReactNode;
  /** The content is a list, which scrolls itself. */
  list?: boolean;
};

/** With nothing stored, every tab leads to Home, which then shows the welcome. */
export function TabScreen({ title, children, actions, list }: TabScreenProps): ReactNode {
  if (useQuery(readLatestSnapshots)?.length === 0) {
    return <Redirect href="/" />;
  }

  return (
    <View style={shared.page}>
      <View style={[shared.line, shared.inset, styles.header]}>
        <AppText kind="page" role="heading" style={shared.fill}>
          {title}
        </AppText>
        {actions}
      </View>
      {list ? children : <ScrollBody>{children}</ScrollBody>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingTop: 10, paddingBottom: 6 },
});
