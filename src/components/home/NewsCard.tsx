import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import { checkedText, followerParts } from '../../i18n/changeTexts';
import { signed } from '../../i18n/phrases';
import { openChange } from '../../navigation/routes';
import type { ListedAccount } from '../../storage/queries/accounts';
import type { Change } from '../../storage/queries/changes';
import type { ChangePart } from '../../storage/queries/selections';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { LetterAvatar } from '../LetterAvatar';
import { Tappable } from '../Tappable';

type NewsCardProps = { change: Change; leavers: ListedAccount[]; leftEarlier: number };
type Link = { part: ChangePart; figure: string; label: string };

/** Who left since the previous export, and what else has changed. */
export function NewsCard({ change, leavers, leftEarlier }: NewsCardProps): ReactNode {
  const texts = useTexts();
  const { t, format } = texts;
  const { previous, snapshot, counts, checked } = change;
  const left = counts.left - leftEarlier;
  const unnamed = left - leavers.length;
  const names = leavers.map(({ name }) => name).join(', ');
  const checkedNote = checkedText(texts, change);

  function headline(): string {
    const isWhole = checked === null && leftEarlier === 0;

    if (left > 0) {
      return t(isWhole ? 'news.left' : 'news.leftAtLeast', { count: left });
    }

    return t(isWhole && counts.unclear === 0 ? 'news.nobody' : 'news.nobodyKnown');
  }

  function linkTo(part: ChangePart): Link {
    const figure = part === 'gained' ? signed(texts, counts[part]) : format.number(counts[part]);
    return { part, figure, label: t(`parts.${part}`) };
  }

  const links = followerParts(change)
    .filter((part) => part !== 'left')
    .map(linkTo);

  if (leftEarlier > 0) {
    links.push({ part: 'left', figure: format.number(leftEarlier), label: t('sections.earlier.title') });
  }

  return (
    <View style={[shared.card, styles.card]}>
      <Tappable onPress={() => openChange(snapshot.id)} style={styles.news}>
        <View style={shared.line}>
          <View style={shared.fill}>
            <AppText kind="figure">{headline()}</AppText>
            <AppText kind="note">{t('news.since', { date: format.date(previous.exportedAt) })}</AppText>
          </View>
          <Icon name="chevron-forward" size={20} color="accentInk" />
        </View>

        {leavers.length > 0 && (
          <View style={shared.line}>
            <View style={styles.avatars}>
              {leavers.map(({ id, name }) => (
                <View key={id} style={styles.avatar}>
                  <LetterAvatar name={name} size={32} />
                </View>
              ))}
            </View>
            <View style={shared.fill}>
              <AppText kind="chip">
                {unnamed > 0 ? t('news.andMore', { names, more: unnamed }) : names}
              </AppText>
            </View>
          </View>
        )}

        {checkedNote && <AppText kind="note">{checkedNote}</AppText>}
      </Tappable>

      {links.length > 0 && (
        <View style={styles.links}>
          {links.map(({ part, figure, label }) => (
            <Tappable key={part} onPress={() => openChange(snapshot.id, part)} style={styles.link}>
              <View style={styles.pill}>
                <AppText kind="chip" color="accentInk">
                  {figure} {label}
                </AppText>
              </View>
            </Tappable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  news: { gap: 10 },
  avatars: { flexDirection: 'row', paddingRight: 8 },
  avatar: { marginRight: -8, borderRadius: 18, borderWidth: 2, borderColor: palette.wash },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginBottom: -6 },
  link: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: palette.soft,
    backgroundColor: palette.page,
  },
});
