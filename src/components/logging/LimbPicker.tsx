import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import {
  type Digit,
  DIGITS_BY_GROUP,
  type LimbGroup,
  listDigitZones,
  type Side,
  type Zone,
} from '../../domain/zones';
import { formatZone, LIMB_NOUNS } from '../../domain/zoneSummary';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TapTarget } from '../common/TapTarget';

const DIGIT_SHAPES: Record<Digit, { label: string; height: number; flexGrow?: number }> = {
  thumb: { label: 'Thumb', height: 58 },
  index_finger: { label: 'Index', height: 84 },
  middle_finger: { label: 'Middle', height: 94 },
  ring_finger: { label: 'Ring', height: 84 },
  little_finger: { label: 'Little', height: 66 },
  big_toe: { label: 'Big', height: 84, flexGrow: 3 },
  second_toe: { label: '2nd', height: 78 },
  third_toe: { label: '3rd', height: 71 },
  fourth_toe: { label: '4th', height: 64 },
  little_toe: { label: 'Little', height: 56 },
};
const TIP_RADIUS = 28;
const BASE_RADIUS = 44;

interface LimbPickerProps {
  group: LimbGroup;
  side: Side;
  selectedZones: readonly Zone[];
  onToggle: (zones: readonly Zone[]) => void;
}

/** One hand or foot as its owner sees it: back up, with the thumb or big toe on the inside. */
export function LimbPicker({
  group,
  side,
  selectedZones,
  onToggle,
}: LimbPickerProps): ReactElement {
  const styles = useStyles();
  const digits = side === 'left' ? [...DIGITS_BY_GROUP[group]].reverse() : DIGITS_BY_GROUP[group];
  const limbZones = listDigitZones(group, side);
  const isLimbSelected = limbZones.every((zone) => selectedZones.includes(zone));
  const limbLabel = `Whole ${side} ${LIMB_NOUNS[group]}`;

  return (
    <View style={styles.limb}>
      <View style={styles.digits}>
        {digits.map((digit) => {
          const zone: Zone = `${side}_${digit}`;
          const isSelected = selectedZones.includes(zone);
          const { label, ...size } = DIGIT_SHAPES[digit];
          return (
            <TapTarget
              key={zone}
              role="checkbox"
              label={formatZone(zone)}
              isSelected={isSelected}
              onPress={() => onToggle([zone])}
              style={[styles.digit, size, isSelected && styles.selected]}
            >
              {isSelected && <Icon name="checkmark" color="onSelectedFill" />}
              <AppText
                numberOfLines={1}
                adjustsFontSizeToFit
                variant="shapeLabel"
                color={isSelected ? 'onSelectedFill' : 'textPrimary'}
              >
                {label}
              </AppText>
            </TapTarget>
          );
        })}
      </View>
      <TapTarget
        role="checkbox"
        label={limbLabel}
        isSelected={isLimbSelected}
        onPress={() => onToggle(limbZones)}
        style={[styles.base, isLimbSelected && styles.selected]}
      >
        <AppText
          variant="control"
          color={isLimbSelected ? 'onSelectedFill' : 'textPrimary'}
          align="center"
        >
          {limbLabel}
        </AppText>
      </TapTarget>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  limb: { gap: SPACING.xs },
  // 5 targets of the minimum size and these gaps exactly fill a card on a 320-point screen.
  digits: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  digit: {
    flexGrow: 2,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.sm,
    borderTopLeftRadius: TIP_RADIUS,
    borderTopRightRadius: TIP_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  base: {
    minHeight: BUTTON_HEIGHT,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
    borderBottomLeftRadius: BASE_RADIUS,
    borderBottomRightRadius: BASE_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.selectedFill },
}));
