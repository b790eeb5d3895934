import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ICON_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { RowContent, type RowContentProps } from './ListRow';
import { RowContainer } from './RowGroup';
import { TapTarget } from './TapTarget';

const THUMB_SIZE = 24;

interface SwitchRowProps extends Omit<RowContentProps, 'value'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the target, because the platform's switch is smaller than 48 points. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  description,
  ...content
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <RowContainer>
      <TapTarget
        role="switch"
        label={content.title}
        hint={description}
        isSelected={isOn}
        isDisabled={isDisabled}
        onPress={() => onChange(!isOn)}
      >
        <RowContent {...content}>
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        </RowContent>
        {description !== undefined && (
          <AppText
            variant="small"
            color="textSecondary"
            style={[styles.description, content.icon && styles.indented]}
          >
            {description}
          </AppText>
        )}
      </TapTarget>
    </RowContainer>
  );
}

const useStyles = createStylesHook((colors) => ({
  description: { marginTop: -SPACING.xs, paddingBottom: SPACING.sm },
  indented: { paddingLeft: ICON_SIZE.md + SPACING.md },
  track: {
    width: 2 * THUMB_SIZE + SPACING.xs,
    padding: SPACING.xs,
    alignItems: 'flex-start',
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.chartMark },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.switchThumb,
  },
}));
