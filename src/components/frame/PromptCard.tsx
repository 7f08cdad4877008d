import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Prompt } from '../../hooks/usePrompts';
import { palette } from '../../theme/palette';
import { COLUMN_WIDTH, MARGIN, shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

type PromptCardProps = { prompt: Prompt; onAnswer: (index: number | null) => void };

export function PromptCard({ prompt, onAnswer }: PromptCardProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { look, title, message, options, dismiss } = prompt;
  const sheet = look === 'sheet';

  const choices = options.map(({ label, selected, danger }, index) =>
    sheet ? (
      <Tappable
        key={label}
        aria-current={selected}
        onPress={() => onAnswer(index)}
        style={[shared.line, shared.ruled]}
      >
        <AppText kind="row" style={shared.fill}>
          {label}
        </AppText>
        {selected && <Icon name="checkmark" color="accentInk" />}
      </Tappable>
    ) : (
      <Button
        key={label}
        label={label}
        look={danger ? 'danger' : 'primary'}
        onPress={() => onAnswer(index)}
      />
    ),
  );

  return (
    <View style={[shared.centre, styles.backdrop, sheet && styles.low]}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onAnswer(null)} style={StyleSheet.absoluteFill} />
      <View style={[styles.card, sheet ? [styles.sheet, { paddingBottom: bottom }] : styles.dialog]}>
        <ScrollView contentContainerStyle={[shared.stack, styles.content]}>
          {sheet && <View style={styles.handle} />}
          <AppText kind="header" role="heading" centred>
            {title}
          </AppText>
          {message ? (
            <AppText color="mutedInk" centred style={styles.message}>
              {message}
            </AppText>
          ) : null}
          {choices.length > 0 && <View>{choices}</View>}
          <Button label={dismiss} look="secondary" onPress={() => onAnswer(null)} />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palette.dim },
  low: { justifyContent: 'flex-end' },
  card: { maxHeight: '85%', overflow: 'hidden', backgroundColor: palette.page },
  dialog: { width: '86%', maxWidth: 380, borderRadius: 22 },
  sheet: { width: '100%', maxWidth: COLUMN_WIDTH, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  content: { padding: MARGIN },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: -10,
    borderRadius: 2,
    backgroundColor: palette.faint,
  },
  message: { marginBottom: 6 },
});
