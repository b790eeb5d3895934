import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { Photo } from '../../domain/attack';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { StoredPhoto } from './StoredPhoto';

interface PhotoPagerProps {
  photos: readonly Photo[];
  initialIndex: number;
}

/** One photo at a time, changed by a swipe or by the buttons below it. */
export function PhotoPager({ photos, initialIndex }: PhotoPagerProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [index, setIndex] = useState(initialIndex);

  function showPage(nextIndex: number): void {
    setIndex(nextIndex);
    scrollRef.current?.scrollTo({ x: nextIndex * pageWidth, animated: false });
  }

  function followScroll(offsetX: number): void {
    const nearestIndex = Math.round(offsetX / pageWidth);
    // The bounce at either end scrolls beyond the pages.
    if (photos[nearestIndex]) setIndex(nearestIndex);
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        aria-label="Photos"
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={() => showPage(index)}
        onScroll={(event) => followScroll(event.nativeEvent.contentOffset.x)}
      >
        {photos.map((photo, photoIndex) => (
          <View
            key={photo.id}
            aria-hidden={photoIndex !== index}
            style={[styles.page, { width: pageWidth }]}
          >
            <StoredPhoto photo={photo} label={`Photo ${photoIndex + 1} of ${photos.length}`} />
          </View>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View style={styles.controls}>
          <View style={styles.control}>
            <IconButton
              label="Previous photo"
              icon="chevron-back"
              isFilled
              isDisabled={index === 0}
              onPress={() => showPage(index - 1)}
            />
          </View>
          <AppText variant="cardTitle" aria-live="polite">
            {`${index + 1} of ${photos.length}`}
          </AppText>
          <View style={styles.control}>
            <IconButton
              label="Next photo"
              icon="chevron-forward"
              isFilled
              isDisabled={index === photos.length - 1}
              onPress={() => showPage(index + 1)}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  control: { flex: 1 },
});
