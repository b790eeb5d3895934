import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BODY_DRAWING_SIZE, buildBodyChart } from '../../domain/charts/bodyChart';
import { describeZones } from '../../domain/insights/findings';
import type { Insights } from '../../domain/insights/insights';
import { getCount } from '../../domain/insights/statistics';
import { sumBy } from '../../domain/math';
import { capitalizeText, formatInteger } from '../../domain/text';
import {
  FACE_ZONES,
  isCoarseZone,
  LIMB_GROUPS,
  type LimbGroup,
  listGroupZones,
} from '../../domain/zones';
import { formatZone, DIGIT_NOUNS } from '../../domain/zoneSummary';
import { ChartView } from '../charts/ChartView';
import { SegmentedControl } from '../common/SegmentedControl';
import { FigureTiles } from './FigureTiles';
import { Finding, InsightCard } from './InsightCard';

export function BodyMapCard({ zones }: { zones: Insights['zones'] }): ReactElement {
  const [chosenGroup, setChosenGroup] = useState<LimbGroup | null>(null);
  const countDigits = (group: LimbGroup): number =>
    sumBy(listGroupZones(group), (zone) => getCount(zones, zone));
  const group = chosenGroup ?? (countDigits('feet') > countDigits('hands') ? 'feet' : 'hands');
  const otherZones = [...FACE_ZONES, ...LIMB_GROUPS]
    .filter((zone) => getCount(zones, zone) > 0)
    .map((zone) => ({
      label: formatZone(zone),
      value: formatInteger(getCount(zones, zone)),
      basis: isCoarseZone(zone) ? 'in general' : undefined,
    }));

  return (
    <InsightCard
      title="Where it happens"
      sampleCount={zones.sampleCount}
      emptyIcon="hand-left-outline"
      emptyHint="Mark the fingers, toes or parts of your face in an attack to see which come up most."
    >
      <Finding text={describeZones(zones)} />
      <SegmentedControl
        role="tab"
        label="Part of the body"
        values={LIMB_GROUPS}
        selectedValue={group}
        getLabel={capitalizeText}
        onSelect={setChosenGroup}
      />
      <View style={styles.figure}>
        <ChartView
          buildChart={() => buildBodyChart(group, zones)}
          tapHint={`More gold is more attacks. Tap a ${DIGIT_NOUNS[group]} for its count.`}
        />
      </View>
      {otherZones.length > 0 && <FigureTiles figures={otherZones} columnCount={3} />}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  figure: { width: '100%', maxWidth: 1.25 * BODY_DRAWING_SIZE.width, alignSelf: 'center' },
});
