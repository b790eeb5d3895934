import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import type { Photo } from '../../domain/attack';
import { createStylesHook } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';
import { TapTarget } from '../common/TapTarget';
import { StoredPhoto } from './StoredPhoto';

interface PhotoGridProps {
  photos: Photo[];
  /** Adds a remove button below each thumbnail, apart from the target that opens it. */
  onRemove?: (photo: Photo) => void;
}

/** Thumbnails that open the photo viewer. */
export function PhotoGrid({ photos, onRemove }: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <View style={styles.tile}>
            <TapTarget
              label={`View photo ${index + 1}`}
              onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
              style={styles.thumbnail}
            >
              <StoredPhoto photo={photo} label={`Photo ${index + 1}`} isThumbnail />
            </TapTarget>
            {onRemove && (
              <IconButton
                label={`Remove photo ${index + 1}`}
                icon="trash-outline"
                color="textSecondary"
                onPress={() => onRemove(photo)}
              />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  tile: { borderRadius: RADIUS.control, overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  thumbnail: { width: '100%', aspectRatio: 1 },
}));
