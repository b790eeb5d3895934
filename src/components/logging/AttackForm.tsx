import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getSeverityColor } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { DURATION_BANDS, REWARM_BANDS } from '../../domain/attack';
import type { ValidatedField } from '../../domain/logging/validation';
import { AttackFormContext } from '../../hooks/logging/useAttackForm';
import { useServices } from '../../hooks/useServices';
import type { AttackFormData } from '../../services/attacks/loadAttackForm';
import { createAttackFormStore } from '../../stores/attackFormStore';
import { InlineMessage } from '../common/InlineMessage';
import { Screen, type ScreenScrollView } from '../common/Screen';
import { BandCard } from './BandCard';
import { ColorsCard } from './ColorsCard';
import { DiscardGuard } from './DiscardGuard';
import { MedicationsCard } from './MedicationsCard';
import { NotesCard } from './NotesCard';
import { PhotosCard } from './PhotosCard';
import { RatingCard } from './RatingCard';
import { ReliefCard } from './ReliefCard';
import { RepeatCard } from './RepeatCard';
import { SaveButton } from './SaveButton';
import { StartTimeCard } from './StartTimeCard';
import { TemperatureSection } from './TemperatureSection';
import { TriggersCard } from './TriggersCard';
import { ZonesCard } from './ZonesCard';

interface AttackFormProps {
  data: AttackFormData;
  header: ReactNode;
  onDone: () => void;
}

/** It subscribes to no answer, so that a tap re-renders only the card that holds the answer. */
export function AttackForm({ data, header, onDone }: AttackFormProps): ReactElement {
  const services = useServices();
  const isMotionReduced = useReducedMotion();
  const [store] = useState(() => createAttackFormStore(services, data));
  const scrollRef = useRef<ScreenScrollView>(null);
  const cardsRef = useRef<View>(null);
  const startedAtRef = useRef<View>(null);
  const zonesRef = useRef<View>(null);
  const notesRef = useRef<View>(null);

  function scrollToField(field: ValidatedField): void {
    const cardRef = { startedAt: startedAtRef, zones: zonesRef, notes: notesRef }[field];
    if (!cardsRef.current) return;
    cardRef.current?.measureLayout(cardsRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }),
    );
  }

  return (
    <AttackFormContext value={store}>
      <Screen
        header={header}
        footer={<SaveButton onInvalid={scrollToField} onDone={onDone} />}
        scrollRef={scrollRef}
      >
        <View ref={cardsRef} collapsable={false} style={styles.cards}>
          {store.getInitialState().isResumed && (
            <InlineMessage message="Here's what you entered earlier. It isn't saved yet." />
          )}
          {data.previousAttack && <RepeatCard previousAttack={data.previousAttack} />}
          <View ref={startedAtRef} collapsable={false}>
            <StartTimeCard storedAttack={data.storedAttack} />
          </View>
          <View ref={zonesRef} collapsable={false}>
            <ZonesCard />
          </View>
          <ColorsCard />
          <BandCard
            field="durationBand"
            title="How long did it last?"
            labelPrefix="Duration"
            bands={DURATION_BANDS}
          />
          <BandCard
            field="rewarmBand"
            title="How long to warm up?"
            labelPrefix="Rewarming"
            bands={REWARM_BANDS}
          />
          <RatingCard
            field="severity"
            title="Severity"
            maxLabel="worst"
            getSelectedColor={getSeverityColor}
          />
          <RatingCard field="numbness" title="Numbness" maxLabel="no feeling" />
          <RatingCard field="functionLoss" title="Loss of function" maxLabel="can't use" />
          <ReliefCard />
          <TriggersCard triggers={data.triggers} />
          <MedicationsCard medications={data.medications} />
          <PhotosCard />
          <View ref={notesRef} collapsable={false}>
            <NotesCard />
          </View>
          <TemperatureSection storedAttack={data.storedAttack} />
        </View>
      </Screen>
      <DiscardGuard />
    </AttackFormContext>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});
