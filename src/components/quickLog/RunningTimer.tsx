import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, SPACING } from '../../constants/layout';
import type { DurationBand } from '../../domain/attack';
import { BAND_LABELS } from '../../domain/labels';
import { type AttackTimer, formatElapsedTime, getElapsedMs } from '../../domain/quickLog';
import { useTimerActions } from '../../hooks/quickLog/useTimerActions';
import { useDateFormatter, useNow } from '../../hooks/useEnvironment';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Grid } from '../common/Grid';
import { Icon } from '../common/Icon';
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
      <View style={styles.buttons}>
        <Grid columnCount={2}>
          {/* The duration replaces "It's over", so that a double tap does not end the rewarming. */}
          {durationBand === null ? (
            <Button label="It's over" onPress={stopTimer} />
          ) : (
            <SavedDuration band={durationBand} />
          )}
          <Button variant="secondary" label="Add details" onPress={openForm} />
        </Grid>
        {timer.phase === 'rewarming' && (
          <Grid columnCount={2}>
            <Button label="Warm again" onPress={stopTimer} />
            <Button
              variant="secondary"
              label={BAND_LABELS.still_cold}
              onPress={() => chooseBand({ rewarmBand: 'still_cold' })}
            />
          </Grid>
        )}
      </View>
    </>
  );
}

function SavedDuration({ band }: { band: DurationBand }): ReactElement {
  return (
    <View accessible style={styles.duration}>
      <Icon name="checkmark-circle" size="lg" color="positive" />
      <View>
        <AppText variant="caption" color="textSecondary">
          Lasted
        </AppText>
        <AppText variant="controlStrong">{BAND_LABELS[band]}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  elapsed: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  buttons: { gap: SPACING.sm },
  duration: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
