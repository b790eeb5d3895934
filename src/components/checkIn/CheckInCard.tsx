import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { EpochDay } from '../../domain/time/calendar';
import { useCheckInAnswer } from '../../hooks/checkIn/useCheckInAnswer';
import { useCheckInDay } from '../../hooks/checkIn/useCheckInDay';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useServices';
import { type CheckInAnswer, dismissCheckIn } from '../../services/checkIns';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { CheckInFields, formatCheckInQuestion, SORE_LABEL } from './CheckInFields';

/** The Diary's evening question. */
export function CheckInCard(): ReactElement | null {
  const day = useCheckInDay();
  return day === null ? null : <DueCheckInCard key={day} day={day} />;
}

function DueCheckInCard({ day }: { day: EpochDay }): ReactElement | null {
  const services = useServices();
  const today = useToday();
  const { query, updateAnswer } = useCheckInAnswer(day);
  const dismissAction = useAction(() => dismissCheckIn(services, day), "Couldn't hide the card.");
  // A new answer keeps the card open, or a correcting tap would land on the list below it.
  const [isEditing, setIsEditing] = useState(false);
  useFocusEffect(useCallback(() => () => setIsEditing(false), []));

  const answer = query.data;
  if (!answer) return null;

  function changeAnswer(changes: Partial<CheckInAnswer>): void {
    setIsEditing(true);
    updateAnswer(changes);
  }

  const dismissButton = (
    <View style={styles.dismissButton}>
      <IconButton
        label="Hide daily score until tomorrow"
        icon="close"
        color="textSecondary"
        onPress={dismissAction.run}
      />
    </View>
  );

  if (answer.score !== null && !isEditing) {
    return (
      <RowGroup>
        <ListRow
          icon="checkmark-circle"
          title={`${day === today ? 'Daily score' : "Yesterday's score"}: ${answer.score}`}
          value="Change"
          description={answer.hasSore ? SORE_LABEL : undefined}
          onPress={() => setIsEditing(true)}
          trailing={dismissButton}
        />
      </RowGroup>
    );
  }

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle" style={styles.question}>
          {formatCheckInQuestion(day, today)}
        </AppText>
        {dismissButton}
      </View>
      <CheckInFields
        answer={answer}
        onChange={changeAnswer}
        action={{ label: 'Done', onPress: () => setIsEditing(false) }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  question: { flex: 1 },
  dismissButton: { marginRight: -SPACING.md },
});
