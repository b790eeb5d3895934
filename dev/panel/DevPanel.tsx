import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { formatInteger } from '../../src/domain/text';
import { scheduleDiarySetup } from '../demo/applyDiarySetup';
import type { DiarySetup } from '../demo/diarySetup';
import { DEFAULT_DEMO_ATTACK_COUNT } from '../demo/generateDemoDiary';
import { DEFAULT_STAND_IN_STATES } from '../standIns/standInStates';
import { standInStore } from '../standIns/standInStore';
import { PanelButton, PanelRow, PanelSection, StandInChoice } from './PanelControls';
import { PreviewSections } from './PreviewSections';

const DEMO_ATTACK_COUNTS = [3, 10, 200, DEFAULT_DEMO_ATTACK_COUNT, 20_000];

function restartApp(): void {
  reloadAppAsync().catch(console.error);
}

function replaceDiary(setup: DiarySetup): void {
  scheduleDiarySetup({ shouldClear: true, ...setup }).then(restartApp, console.error);
}

export function DevPanel(): ReactElement {
  const settings = { disclaimerAccepted: true };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PanelSection title="Diary">
        <PanelRow title="Replace it with this many demo attacks">
          {DEMO_ATTACK_COUNTS.map((attackCount) => (
            <PanelButton
              key={attackCount}
              label={formatInteger(attackCount)}
              onPress={() => replaceDiary({ attackCount, settings })}
            />
          ))}
        </PanelRow>
        <PanelRow title="Start over">
          <PanelButton label="Empty diary" onPress={() => replaceDiary({ settings })} />
          <PanelButton label="First run" onPress={() => replaceDiary({})} />
          <PanelButton label="Restart app" onPress={restartApp} />
          <PanelButton
            label="Reset switches"
            onPress={() => standInStore.setState(DEFAULT_STAND_IN_STATES)}
          />
        </PanelRow>
        <StandInChoice
          title="Database (the last two need a restart)"
          name="database"
          options={{
            Works: 'working',
            Slow: 'slow',
            Stalled: 'stalled',
            'Reads fail': 'read_error',
            'Disk full': 'disk_full',
            "Won't open": 'open_error',
            'Newer version': 'newer_schema',
          }}
        />
      </PanelSection>
      <PanelSection title="Temperature">
        <StandInChoice
          title="Provider (None, as in the release, needs a restart)"
          name="temperatureSource"
          options={{ Replies: 'fixed', Offline: 'offline', Refuses: 'refused', None: 'none' }}
        />
        <StandInChoice
          title="Reading"
          name="tempC"
          options={{ '−8°C': -8, '3°C': 3, '18°C': 18, Implausible: 999 }}
        />
        <StandInChoice
          title="Delay"
          name="temperatureDelayMs"
          options={{ None: 0, '3 s': 3_000, '15 s (times out)': 15_000 }}
        />
      </PanelSection>
      {Platform.OS === 'web' && <PreviewSections />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 12, paddingVertical: Platform.OS === 'web' ? 12 : 56 },
});
