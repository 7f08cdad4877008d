import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shared } from '../theme/shared';
import { AppText } from './AppText';

type QuestionCardProps = { question: string; note?: string; choices: ReactNode; children?: ReactNode };

export function QuestionCard({ question, note, choices, children }: QuestionCardProps): ReactNode {
  return (
    <View style={[shared.stack, shared.card]}>
      <AppText kind="row">{question}</AppText>
      {note ? <AppText color="mutedInk">{note}</AppText> : null}
      <View role="radiogroup" aria-label={question} style={shared.stack}>
        {choices}
      </View>
      {children}
    </View>
  );
}
