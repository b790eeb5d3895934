import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { standInStore } from '../standIns/standInStore';
import { DevPanel } from './DevPanel';
import { PANEL_COLORS } from './PanelControls';
import { SystemSettings } from './SystemSettings';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_WIDE_WINDOW_WIDTH = 840;

/** Puts the dev panel beside the app in a wide window, and behind an edge tab in a narrow one. */
export function DevFrame({ children }: { children: ReactNode }): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const isPanelEnabled = useStore(standInStore, (states) => states.isPanelEnabled);
  const isSystemSettingsOpen = useStore(standInStore, (states) => states.isSystemSettingsOpen);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View testID="dev-frame" style={[styles.window, isWide && styles.wideWindow]}>
      <View style={isWide ? styles.phone : styles.fullScreen}>
        {children}
        {isSystemSettingsOpen && <SystemSettings />}
      </View>
      {isPanelEnabled && (isWide || isPanelOpen) && (
        <View style={isWide ? styles.sidePanel : styles.overlayPanel}>
          <DevPanel />
        </View>
      )}
      {isPanelEnabled && !isWide && (
        <Pressable
          role="button"
          aria-label="Dev panel"
          aria-expanded={isPanelOpen}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.edgeTab}
        >
          <Text allowFontScaling={false} style={styles.edgeTabLabel}>
            {isPanelOpen ? '›' : '‹'}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: PANEL_COLORS.background },
  wideWindow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingVertical: 12,
    backgroundColor: 'black',
  },
  fullScreen: { flex: 1, overflow: 'hidden' },
  phone: {
    ...PHONE_SIZE,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: 24,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: PANEL_COLORS.figureFill,
  },
  sidePanel: { width: 400, height: '100%' },
  overlayPanel: { position: 'absolute', inset: 0, backgroundColor: PANEL_COLORS.background },
  // The tab is narrower than the screens' margin, so it covers no control.
  edgeTab: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: 15,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: PANEL_COLORS.figureFill,
  },
  edgeTabLabel: { fontSize: 16, color: PANEL_COLORS.textPrimary },
});
