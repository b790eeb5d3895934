import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Emblem } from '../common/Emblem';

/** What the app switcher shows in place of the diary. */
export function PrivacyCover(): ReactElement {
  return (
    <View style={useStyles().cover}>
      <Emblem />
      <AppText role="heading" variant="heading" align="center">
        Mitten
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { flex: 1, justifyContent: 'center', gap: SPACING.xl, backgroundColor: colors.background },
}));
