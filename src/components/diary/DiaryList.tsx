import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatCount } from '../../domain/text';
import { useDateFormatter, useToday } from '../../hooks/useEnvironment';
import type { DiaryEntry } from '../../services/diaryPages';
import { SectionHeader } from '../common/SectionHeader';
import { AttackListItem } from './AttackListItem';

export const DIARY_SKELETON_HEIGHTS = [106, 74, 74, 74, 74];

interface DiaryListProps {
  entries: readonly DiaryEntry[];
  header: ReactElement;
  /** The height of the floating buttons, which the last row must clear. */
  bottomInset: number;
  onEndReached: () => void;
}

export function DiaryList({
  entries,
  header,
  bottomInset,
  onEndReached,
}: DiaryListProps): ReactElement {
  const listRef = useRef<FlatList<DiaryEntry>>(null);
  useScrollToTop(listRef);

  // What the user has just logged comes into view. A watch entry does not interrupt their reading.
  const newestAttack = entries[0]?.attack;
  const newestPhoneAttackId = newestAttack?.source === 'phone' ? newestAttack.id : null;
  useEffect(() => {
    if (newestPhoneAttackId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestPhoneAttackId]);

  return (
    <FlatList
      ref={listRef}
      testID="diary-list"
      data={entries}
      keyExtractor={(entry) => entry.attack.id}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      onEndReached={onEndReached}
      windowSize={9}
    />
  );
}

function DayHeader({ day, attackCount }: NonNullable<DiaryEntry['dayHeader']>): ReactElement {
  const today = useToday();
  const { formatRelativeDay } = useDateFormatter();
  return (
    <SectionHeader
      title={formatRelativeDay(day, today)}
      detail={attackCount === null ? undefined : formatCount(attackCount, 'attack')}
    />
  );
}

function renderEntry({ item }: ListRenderItemInfo<DiaryEntry>): ReactElement {
  return (
    <View style={styles.entry}>
      {item.dayHeader && <DayHeader {...item.dayHeader} />}
      <AttackListItem attack={item.attack} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md },
  entry: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
