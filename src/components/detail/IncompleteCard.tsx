import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AttackSource } from '../../domain/attack';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IncompleteBadge } from '../diary/IncompleteBadge';

interface IncompleteCardProps {
  source: AttackSource;
  onAddDetails: () => void;
}

export function IncompleteCard({ source, onAddDetails }: IncompleteCardProps): ReactElement {
  const origin = source === 'watch' ? 'on your watch' : 'with one tap';
  return (
    <Card tone="accent">
      <View style={styles.badge}>
        <IncompleteBadge source={source} />
      </View>
      <AppText>
        {`You logged this ${origin}, and it already counts. To complete it, choose the fingers, toes or other areas affected.`}
      </AppText>
      <Button label="Add details" onPress={onAddDetails} />
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start' },
});
