import {
  type RecordedAttack,
  recordAttackNow,
  undoAttackNow,
} from '../../services/quickLog/recordAttackNow';
import { type Action, useAction } from '../useAction';
import { useTrackEvent } from '../useAnalytics';
import { useDateFormatter } from '../useEnvironment';
import { useRuntime } from '../useServices';
import { useToast } from '../useToast';

/** `onLogged` runs once the attack is in the diary, which includes a duplicate tap. */
export function useAttackNow(onLogged?: () => void): Action<[]> {
  const { services, overlayStore } = useRuntime();
  const showToast = useToast();
  const trackEvent = useTrackEvent();
  const { formatTime } = useDateFormatter();

  const undoAction = useAction(async (recordedAttack: RecordedAttack) => {
    await undoAttackNow(services, recordedAttack);
    showToast({ tone: 'info', message: 'Attack removed' });
  }, "Couldn't remove the attack.");

  return useAction(async () => {
    const result = await recordAttackNow(services);
    if (result.isDuplicate) {
      const time = formatTime(result.attack.startedAt);
      // The first tap's undo stays available.
      const action = overlayStore.getState().toast?.action;
      showToast({ tone: 'info', message: `Already logged at ${time}`, action });
    } else {
      trackEvent('action:quick_log');
      showToast({
        tone: 'success',
        message: 'Attack logged',
        action: { label: 'Undo', onPress: () => undoAction.run(result) },
      });
    }
    onLogged?.();
  }, "Couldn't log the attack.");
}
