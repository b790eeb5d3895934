import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { Photo } from '../../domain/attack';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface StoredPhotoProps {
  photo: Photo;
  label: string;
  isThumbnail?: boolean;
}

/** Fills its parent with `photo`, or with a notice when the file cannot be read. */
export function StoredPhoto({ photo, label, isThumbnail = false }: StoredPhotoProps): ReactElement {
  const { files } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.notice]}>
        <Icon name="image-outline" size={isThumbnail ? 'lg' : 'xxl'} color="textSecondary" />
        <AppText variant={isThumbnail ? 'micro' : 'body'} color="textSecondary" align="center">
          {isThumbnail ? 'Photo missing' : 'This photo is no longer on your phone.'}
        </AppText>
      </View>
    );
  }
  return (
    <Image
      // A thumbnail's button is what screen readers focus.
      accessible={!isThumbnail}
      role="img"
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
      source={{ uri: files.getUri(photo.filePath) }}
      resizeMode={isThumbnail ? 'cover' : 'contain'}
      // Android otherwise decodes a thumbnail at the full size of the file.
      resizeMethod={isThumbnail ? 'resize' : 'auto'}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.sm },
});
