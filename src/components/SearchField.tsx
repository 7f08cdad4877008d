import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useTexts } from '../hooks/useTexts';
import { shared } from '../theme/shared';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { TextField } from './TextField';

type SearchFieldProps = { firstText: string; autoFocus: boolean; onSearch: (text: string) => void };

const TYPING_PAUSE_MS = 200;

export function SearchField({ firstText, autoFocus, onSearch }: SearchFieldProps): ReactNode {
  const { t } = useTexts();
  const [text, setText] = useState(firstText);
  const searchSoon = useMemo(() => debounce(onSearch, TYPING_PAUSE_MS), [onSearch]);
  useEffect(() => searchSoon.cancel, [searchSoon]);

  function change(next: string): void {
    setText(next);
    searchSoon(next);
  }

  const clear = (
    <Tappable aria-label={t('lists.clearSearch')} onPress={() => change('')} style={shared.centre}>
      <Icon name="close-circle" size={18} color="mutedInk" />
    </Tappable>
  );
  return (
    <TextField
      label={t('lists.search')}
      placeholder={t('lists.search')}
      value={text}
      autoFocus={autoFocus}
      onChangeText={change}
      returnKeyType="search"
      before={<Icon name="search-outline" size={20} color="mutedInk" />}
      after={text === '' ? null : clear}
    />
  );
}
