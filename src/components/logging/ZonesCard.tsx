import { type ReactElement, useState } from 'react';

import { toggleZones } from '../../domain/logging/selection';
import { capitalizeText } from '../../domain/text';
import { FACE_ZONES, listGroupZones, SIDES, type Zone } from '../../domain/zones';
import { formatZone } from '../../domain/zoneSummary';
import { useAnswer, useFormState } from '../../hooks/logging/useAttackForm';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Grid } from '../common/Grid';
import { InlineMessage } from '../common/InlineMessage';
import { SegmentedControl } from '../common/SegmentedControl';
import { LimbPicker } from './LimbPicker';

const TABS = ['hands', 'feet', 'face'] as const;
type ZoneTab = (typeof TABS)[number];

const ZONES_BY_TAB: Record<ZoneTab, readonly Zone[]> = {
  hands: listGroupZones('hands'),
  feet: listGroupZones('feet'),
  face: FACE_ZONES,
};

const COARSE_ZONE_LABELS = {
  hands: 'Hands, not sure which fingers',
  feet: 'Feet, not sure which toes',
};

export function ZonesCard(): ReactElement {
  const [zones, setZones] = useAnswer('zones');
  const initialZones = useFormState((state) => state.draft.initialAnswers.zones);
  const errorMessage = useFormState((state) => state.errors?.zones);
  const [chosenTab, setChosenTab] = useState<ZoneTab>();

  const countZones = (tab: ZoneTab): number =>
    ZONES_BY_TAB[tab].filter((zone) => zones.includes(zone)).length;
  const hasZones = (tab: ZoneTab): boolean =>
    countZones(tab) > 0 || (tab !== 'face' && zones.includes(tab));
  // Until the user taps in this card, it follows the answer, which "Same as last time" can set.
  const activeTab = chosenTab ?? TABS.find(hasZones) ?? 'hands';

  function formatTab(tab: ZoneTab): string {
    const zoneCount = countZones(tab);
    return zoneCount > 0 ? `${capitalizeText(tab)} · ${zoneCount}` : capitalizeText(tab);
  }

  function toggleSelection(toggledZones: readonly Zone[]): void {
    setChosenTab(activeTab);
    setZones(toggleZones(zones, toggledZones));
  }

  const renderChip = (zone: Zone, label: string): ReactElement => (
    <Chip
      key={zone}
      label={label}
      isSelected={zones.includes(zone)}
      onPress={() => toggleSelection([zone])}
    />
  );

  return (
    <Card title="Where?" tone={errorMessage === undefined ? 'default' : 'error'}>
      {errorMessage !== undefined && <InlineMessage tone="error" message={errorMessage} />}
      <SegmentedControl
        role="tab"
        label="Part of the body"
        values={TABS}
        selectedValue={activeTab}
        getLabel={formatTab}
        onSelect={setChosenTab}
      />
      {activeTab === 'face' ? (
        <Grid columnCount={3}>{FACE_ZONES.map((zone) => renderChip(zone, formatZone(zone)))}</Grid>
      ) : (
        <>
          {SIDES.map((side) => (
            <LimbPicker
              key={side}
              group={activeTab}
              side={side}
              selectedZones={zones}
              onToggle={toggleSelection}
            />
          ))}
          {/* The watch's coarse zone can be kept or cleared, until a digit replaces it. */}
          {initialZones.includes(activeTab) && countZones(activeTab) === 0 && (
            <Grid columnCount={1}>{renderChip(activeTab, COARSE_ZONE_LABELS[activeTab])}</Grid>
          )}
        </>
      )}
    </Card>
  );
}
