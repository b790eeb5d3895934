import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef, useState } from 'react';

import { QueryView } from '../../src/components/common/QueryView';
import { Screen, type ScreenScrollView } from '../../src/components/common/Screen';
import { ScreenTitle } from '../../src/components/common/ScreenTitle';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { InsightSections } from '../../src/components/insights/InsightSections';
import { RANGE_PRESET_LABELS, RANGE_PRESETS, type RangePreset } from '../../src/domain/time/ranges';
import { useInsights } from '../../src/hooks/insights/useInsights';

const SKELETON_HEIGHTS = [320, 420];

export function InsightsScreen(): ReactElement {
  const [preset, setPreset] = useState<RangePreset>('4_weeks');
  const query = useInsights(preset);
  const showAll = useCallback(() => setPreset('all'), []);
  const scrollRef = useRef<ScreenScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen isTab scrollRef={scrollRef}>
      <ScreenTitle title="Insights" />
      <SegmentedControl
        label="Range"
        backdrop="screen"
        values={RANGE_PRESETS}
        selectedValue={preset}
        getLabel={(value) => RANGE_PRESET_LABELS[value]}
        onSelect={setPreset}
      />
      <QueryView query={query} subject="your insights" skeletonHeights={SKELETON_HEIGHTS}>
        {(data) => <InsightSections {...data} onShowAll={showAll} />}
      </QueryView>
    </Screen>
  );
}
