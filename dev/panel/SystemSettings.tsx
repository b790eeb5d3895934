import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { standInStore } from '../standIns/standInStore';
import { PANEL_COLORS, PanelButton, PanelSection } from './PanelControls';
import { PermissionChoices } from './PermissionChoices';

/** Stands in for the app's page in the phone's settings. */
export function SystemSettings(): ReactElement {
  return (
    <View role="dialog" aria-label="System settings" style={styles.screen}>
      <PanelSection title="System settings (simulated)">
        <PermissionChoices />
      </PanelSection>
      <PanelButton
        label="Back to Mitten"
        onPress={() => standInStore.setState({ isSystemSettingsOpen: false, lifecycle: 'active' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    gap: 16,
    padding: 16,
    backgroundColor: PANEL_COLORS.background,
  },
});
