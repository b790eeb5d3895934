import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { THEME_COLORS } from '../../src/constants/colors';
import type { StandInStates } from '../standIns/standInStates';
import { standInStore } from '../standIns/standInStore';

/** The panel is outside the app's providers, so it has one theme and controls of its own. */
export const PANEL_COLORS = THEME_COLORS.dark;

interface GroupProps {
  title: string;
  children: ReactNode;
}

export function PanelSection({ title, children }: GroupProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function PanelRow({ title, children }: GroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <Text style={styles.rowTitle}>{title}</Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  /** Makes the button one option of a radio group. */
  isChecked?: boolean;
  onPress: () => void;
}

export function PanelButton({ label, isChecked, onPress }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isChecked && styles.checked,
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.label, isChecked && styles.checkedLabel]}>{label}</Text>
    </Pressable>
  );
}

interface StandInChoiceProps<Name extends keyof StandInStates> {
  title: string;
  name: Name;
  /** Values by label. */
  options: Record<string, StandInStates[Name]>;
}

export function StandInChoice<Name extends keyof StandInStates>({
  title,
  name,
  options,
}: StandInChoiceProps<Name>): ReactElement {
  const currentValue = useStore(standInStore, (states) => states[name]);
  return (
    <PanelRow title={title}>
      {Object.entries(options).map(([label, value]) => (
        <PanelButton
          key={label}
          label={label}
          isChecked={value === currentValue}
          onPress={() => standInStore.setState({ [name]: value })}
        />
      ))}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, padding: 16, borderRadius: 16, backgroundColor: PANEL_COLORS.surface },
  sectionTitle: { fontSize: 16, fontWeight: '600', color: PANEL_COLORS.textPrimary },
  row: { gap: 6 },
  rowTitle: { fontSize: 12, color: PANEL_COLORS.textSecondary },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: PANEL_COLORS.figureFill,
  },
  checked: { backgroundColor: PANEL_COLORS.selectedFill },
  pressed: { opacity: 0.7 },
  label: { fontSize: 14, fontWeight: '500', color: PANEL_COLORS.textPrimary },
  checkedLabel: { color: PANEL_COLORS.onSelectedFill },
});
