import Ionicons from '@expo/vector-icons/Ionicons';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { capitalizeText } from '../../src/domain/text';
import {
  formatHoursAndMinutes,
  getMinuteOfDay,
  type ZonedTime,
} from '../../src/domain/time/zonedTime';
import { LIMB_GROUPS, type LimbGroup } from '../../src/domain/zones';
import { getCurrentTime } from '../../src/services/currentTime';
import { PANEL_COLORS } from '../panel/PanelControls';
import { previewClock } from '../preview/device';
import { countAttacksToday, listPendingEntries, type QueueEntry } from './watchQueue';
import { recordEntry, setEntryDetails, watchStore } from './watchStore';

const SEVERITIES = [2, 4, 6, 8, 10] as const;

function formatClock(time: ZonedTime): string {
  return formatHoursAndMinutes(getMinuteOfDay(time));
}

/** The 2 screens of the watch app. */
export function WatchFace(): ReactElement {
  const latestEntry = useStore(watchStore, ({ queue }) => queue.entries.at(-1));
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);

  function recordAttack(): void {
    recordEntry();
    setIsDetailsOpen(true);
  }

  return (
    <View role="group" aria-label="Simulated watch" style={styles.face}>
      {isDetailsOpen && latestEntry ? (
        <DetailsView entry={latestEntry} onDone={() => setIsDetailsOpen(false)} />
      ) : (
        <HomeView onRecord={recordAttack} />
      )}
    </View>
  );
}

function HomeView({ onRecord }: { onRecord: () => void }): ReactElement {
  const { queue, syncedAt } = useStore(watchStore);
  const pendingCount = listPendingEntries(queue).length;
  const syncParts = [
    syncedAt ? `Synced ${formatClock(syncedAt)}` : 'Not synced yet',
    pendingCount > 0 && `${pendingCount} waiting`,
  ];
  return (
    <>
      <Pressable role="button" aria-label="Attack now" onPress={onRecord}>
        <LinearGradient
          colors={[PANEL_COLORS.buttonGradientStart, PANEL_COLORS.buttonGradientEnd]}
          style={styles.attackButton}
        >
          <Ionicons name="flash" size={36} color={PANEL_COLORS.onSelectedFill} />
          <Text style={styles.attackLabel}>Attack now</Text>
        </LinearGradient>
      </Pressable>
      <Text style={[styles.label, styles.count]}>
        {countAttacksToday(queue, getCurrentTime(previewClock))} today
      </Text>
      <Text style={styles.syncSummary}>{syncParts.filter(Boolean).join(' · ')}</Text>
    </>
  );
}

function DetailsView({ entry, onDone }: { entry: QueueEntry; onDone: () => void }): ReactElement {
  function toggleZone(zone: LimbGroup): void {
    const otherZones = entry.zones.filter((entryZone) => entryZone !== zone);
    const zones = entry.zones.includes(zone) ? otherZones : [...otherZones, zone];
    setEntryDetails(entry.id, { zones });
  }

  return (
    <>
      <Text style={[styles.label, styles.saved]}>Saved {formatClock(entry.startedAt)}</Text>
      <View style={styles.tiles}>
        {LIMB_GROUPS.map((zone) => (
          <Tile
            key={zone}
            label={capitalizeText(zone)}
            isChecked={entry.zones.includes(zone)}
            onPress={() => toggleZone(zone)}
          />
        ))}
      </View>
      <View style={styles.tiles}>
        {SEVERITIES.map((severity) => (
          <Tile
            key={severity}
            label={String(severity / 2)}
            isChecked={entry.severity === severity}
            onPress={() =>
              setEntryDetails(entry.id, { severity: entry.severity === severity ? null : severity })
            }
          />
        ))}
        <Tile label="Done" onPress={onDone} />
      </View>
    </>
  );
}

interface TileProps {
  label: string;
  isChecked?: boolean;
  onPress: () => void;
}

function Tile({ label, isChecked, onPress }: TileProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.tile, isChecked && styles.checkedTile]}
    >
      <Text style={[styles.label, isChecked && styles.checkedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: {
    alignSelf: 'center',
    width: 208,
    height: 248,
    gap: 6,
    paddingHorizontal: 14,
    paddingTop: 24,
    borderRadius: 48,
    backgroundColor: 'black',
  },
  attackButton: {
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: 32,
  },
  attackLabel: { fontSize: 21, fontWeight: '700', color: PANEL_COLORS.onSelectedFill },
  label: { fontSize: 15, fontWeight: '600', textAlign: 'center', color: PANEL_COLORS.textPrimary },
  count: { marginTop: 6 },
  syncSummary: { fontSize: 12, textAlign: 'center', color: PANEL_COLORS.textSecondary },
  saved: { marginBottom: 4, color: PANEL_COLORS.positive },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    height: 48,
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: PANEL_COLORS.surfaceRaised,
  },
  checkedTile: { backgroundColor: PANEL_COLORS.selectedFill },
  checkedLabel: { color: PANEL_COLORS.onSelectedFill },
});
