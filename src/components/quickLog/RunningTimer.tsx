import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, SPACING } from '../../constants/layout';
import { BAND_LABELS } from '../../domain/labels';
import { type AttackTimer, formatElapsedTime, getElapsedMs } from '../../domain/quickLog';
import { useDateFormatter, useNow } from '../../hooks/useEnvironment';
import { useTimerActions } from '../../hooks/useTimerActions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Grid } from '../common/Grid';
import { Icon } from '../common/Icon';
import { InlineMessage } from '../common/InlineMessage';
import { TimerHeader } from './TimerHeader';

const CAPTIONS = { attack: 'Attack started at', rewarming: 'Warming up since' };

export function RunningTimer({ timer }: { timer: AttackTimer }): ReactElement {
  const { stopTimer, chooseBand, dismissTimer, openForm } = useTimerActions(timer);
  const { formatTime } = useDateFormatter();
  const elapsedMs = getElapsedMs(timer, useNow().epochMs);
  const { durationBand } = timer.attack;

  return (
    <>
      <TimerHeader
        caption={`${CAPTIONS[timer.phase]} ${formatTime(timer.startedAt)}`}
        onDismiss={dismissTimer}
      >
        <View style={styles.elapsed}>
          <Icon name={timer.phase === 'attack' ? 'timer-outline' : 'flame-outline'} size="xl" />
          <AppText variant="figure">{formatElapsedTime(elapsedMs)}</AppText>
        </View>
      </TimerHeader>
      <Grid columnCount={2}>
        {/* The duration replaces "It's over", so that a double tap does not end the rewarming. */}
        {durationBand === null ? (
          <Button label="It's over" onPress={stopTimer} />
        ) : (
          <View style={styles.duration}>
            <InlineMessage tone="success" message={`Lasted ${BAND_LABELS[durationBand]}`} />
          </View>
        )}
        <Button variant="secondary" label="Add details" onPress={openForm} />
        {timer.phase === 'rewarming' && <Button label="Warm again" onPress={stopTimer} />}
        {timer.phase === 'rewarming' && (
          <Button
            variant="secondary"
            label={BAND_LABELS.still_cold}
            onPress={() => chooseBand({ rewarmBand: 'still_cold' })}
          />
        )}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  elapsed: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  duration: { minHeight: BUTTON_HEIGHT, justifyContent: 'center' },
});
