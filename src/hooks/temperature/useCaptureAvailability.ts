import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { CaptureAvailability } from '../../domain/capture/temperatureGuidance';
import { subscribeToForeground } from '../../services/lifecycle';
import type { PermissionStatus } from '../../services/ports/device';
import { retryDeniedCaptures } from '../../services/temperature/retryCapture';
import { type Action, useAction } from '../useAction';
import { useServices } from '../useServices';
import { useSetting } from '../useSettings';

export interface CaptureAccess {
  availability: CaptureAvailability;
  /** Opens the system dialog. Call it only from a control beside PERMISSION_RATIONALE. */
  permissionAction: Action<[]>;
}

/** True when a temperature source exists and the location setting is on. */
export function useIsCaptureEnabled(): boolean {
  const isLocationOn = useSetting('locationOn');
  return useServices().temperatureSource !== null && isLocationOn;
}

/** Reads the permission on focus and on return from the system's settings. */
export function useCaptureAvailability(): CaptureAccess {
  const services = useServices();
  const { location, lifecycle, logError } = services;
  const hasSource = services.temperatureSource !== null;
  const isLocationOn = useSetting('locationOn');
  const [permission, setPermission] = useState<PermissionStatus | 'loading'>('loading');

  useFocusEffect(
    useCallback(() => {
      if (!hasSource) return undefined;
      function refreshPermission(): void {
        location.getPermission().then(setPermission, logError);
      }
      refreshPermission();
      return subscribeToForeground(lifecycle, refreshPermission);
    }, [hasSource, lifecycle, location, logError]),
  );

  const permissionAction = useAction(async () => {
    const answer = await location.requestPermission();
    setPermission(answer);
    if (answer === 'granted') await retryDeniedCaptures(services);
  }, "Couldn't turn on automatic temperature.");

  if (!hasSource) return { availability: 'unavailable', permissionAction };
  return { availability: isLocationOn ? permission : 'off', permissionAction };
}
