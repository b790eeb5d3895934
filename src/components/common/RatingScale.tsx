import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CHIP_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { MAX_RATING } from '../../domain/attack';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

const RATINGS = Array.from({ length: MAX_RATING + 1 }, (_, rating) => rating);
/** The narrowest window in which a card holds 6 targets of the minimum size. */
const SIX_COLUMN_WINDOW_WIDTH = 375;

interface RatingScaleProps {
  /** Each button is announced as "<label> <rating>". */
  label: string;
  value: number | null;
  /** Receives null when the selected rating is tapped again. */
  onChange: (value: number | null) => void;
  getSelectedColor?: (rating: number) => string;
}

export function RatingScale({
  label,
  value,
  onChange,
  getSelectedColor,
}: RatingScaleProps): ReactElement {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= SIX_COLUMN_WINDOW_WIDTH;
  return (
    <View role="radiogroup" aria-label={label} style={styles.scale}>
      {RATINGS.map((rating) => {
        const isSelected = rating === value;
        return (
          <View key={rating} style={[styles.cell, isWide ? styles.sixth : styles.quarter]}>
            <TapTarget
              role="radio"
              label={`${label} ${rating}`}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? null : rating)}
              style={[
                styles.button,
                isSelected && styles.selected,
                isSelected && getSelectedColor && { backgroundColor: getSelectedColor(rating) },
              ]}
            >
              <AppText
                variant={isSelected ? 'heading' : 'digit'}
                color={isSelected ? 'onSelectedFill' : 'textPrimary'}
              >
                {rating}
              </AppText>
            </TapTarget>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scale: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
    marginHorizontal: -SPACING.xs / 2,
  },
  cell: { paddingHorizontal: SPACING.xs / 2 },
  sixth: { width: '16.66%' },
  quarter: { width: '25%' },
  button: {
    minHeight: CHIP_HEIGHT,
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.selectedFill },
}));
