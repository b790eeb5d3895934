import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { formatCount, formatInteger } from '../../domain/text';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Grid } from '../common/Grid';

interface ContentsCardProps {
  title: string;
  counts: { attackCount: number; photoCount: number; checkInCount: number };
  children?: ReactNode;
}

function CountTile({ count, noun }: { count: number; noun: string }): ReactElement {
  return (
    <View accessible aria-label={formatCount(count, noun)} role="group" style={useStyles().tile}>
      <AppText variant="heading">{formatInteger(count)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {count === 1 ? noun : `${noun}s`}
      </AppText>
    </View>
  );
}

/** The size of a diary, on this phone or in a backup. */
export function ContentsCard({ title, counts, children }: ContentsCardProps): ReactElement {
  return (
    <Card title={title}>
      <Grid columnCount={3}>
        <CountTile count={counts.attackCount} noun="attack" />
        <CountTile count={counts.photoCount} noun="photo" />
        <CountTile count={counts.checkInCount} noun="daily score" />
      </Grid>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
