import { useNavigation } from '@react-navigation/native';

import type { AttackTimer } from '../../domain/quickLog';
import { getCurrentTime } from '../../services/currentTime';
import {
  type BandChange,
  chooseBand,
  dismissTimer,
  stopTimer,
} from '../../services/quickLog/attackTimer';
import { useAction } from '../useAction';
import { useRuntime } from '../useServices';
import { useToast } from '../useToast';

const FAILURE_SUMMARY = "Couldn't save that.";

export interface TimerActions {
  stopTimer: () => void;
  chooseBand: (change: BandChange) => void;
  dismissTimer: () => void;
  openForm: () => void;
}

export function useTimerActions(timer: AttackTimer): TimerActions {
  const navigation = useNavigation();
  const { services, environmentStore, overlayStore } = useRuntime();
  const showToast = useToast();

  function confirmSave(): void {
    const message = timer.phase === 'attack' ? 'Duration saved' : 'Rewarming saved';
    showToast({ tone: 'success', message });
  }

  const stopAction = useAction(async () => {
    // The displayed time lags, so the timer may have expired without the card showing it yet.
    environmentStore.setState({ now: getCurrentTime(services.clock) });
    if (await stopTimer(services, timer)) confirmSave();
  }, FAILURE_SUMMARY);

  const chooseAction = useAction(async (change: BandChange) => {
    if (await chooseBand(services, timer, change)) confirmSave();
  }, FAILURE_SUMMARY);

  const dismissAction = useAction(() => dismissTimer(services), "Couldn't dismiss the card.");

  function openForm(): void {
    // The undo toast would cover the form's title bar, and could delete the attack being edited.
    overlayStore.setState({ toast: null });
    navigation.navigate('AttackForm', { attackId: timer.attack.id });
  }

  return {
    stopTimer: stopAction.run,
    chooseBand: chooseAction.run,
    dismissTimer: dismissAction.run,
    openForm,
  };
}
