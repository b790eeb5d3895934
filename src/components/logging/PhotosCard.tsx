import { type ReactElement, useState } from 'react';

import { MAX_PHOTO_COUNT, type Photo } from '../../domain/attack';
import { useAnswer, useFormState } from '../../hooks/logging/useAttackForm';
import { useAction } from '../../hooks/useAction';
import type { PhotoOrigin } from '../../services/ports/photos';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Grid } from '../common/Grid';
import { InlineMessage } from '../common/InlineMessage';
import { SystemSettingsButton } from '../common/SystemSettingsButton';
import { PhotoGrid } from '../detail/PhotoGrid';

const DENIAL_MESSAGES: Record<PhotoOrigin, string> = {
  camera:
    "Mitten isn't allowed to use the camera. You can allow it in your phone's settings, or choose a photo from your library.",
  library: "Mitten isn't allowed to open your photos. You can allow it in your phone's settings.",
};

export function PhotosCard(): ReactElement {
  const [photos] = useAnswer('photos');
  const addPhotos = useFormState((state) => state.addPhotos);
  const removePhoto = useFormState((state) => state.removePhoto);
  const [lastOrigin, setLastOrigin] = useState<PhotoOrigin>('camera');
  const [isDenied, setIsDenied] = useState(false);
  const [photoToRemove, setPhotoToRemove] = useState<Photo | null>(null);

  const addAction = useAction(async (origin: PhotoOrigin) => {
    setLastOrigin(origin);
    setIsDenied(false);
    setIsDenied((await addPhotos(origin)) === 'denied');
  }, "Couldn't add the photo.");

  return (
    <Card title="Photos" detail={`${photos.length} of ${MAX_PHOTO_COUNT}`}>
      {photos.length > 0 && <PhotoGrid photos={photos} onRemove={setPhotoToRemove} />}
      {photos.length < MAX_PHOTO_COUNT ? (
        <Grid columnCount={2}>
          <Button
            variant="secondary"
            icon="camera-outline"
            label="Camera"
            isBusy={addAction.isRunning && lastOrigin === 'camera'}
            onPress={() => addAction.run('camera')}
          />
          <Button
            variant="secondary"
            icon="images-outline"
            label="Library"
            isBusy={addAction.isRunning && lastOrigin === 'library'}
            onPress={() => addAction.run('library')}
          />
        </Grid>
      ) : (
        <InlineMessage message="That's the most for one attack. Remove a photo to add another." />
      )}
      {isDenied && (
        <>
          <InlineMessage tone="error" message={DENIAL_MESSAGES[lastOrigin]} />
          <SystemSettingsButton />
        </>
      )}
      {photoToRemove && (
        <ConfirmSheet
          title="Remove this photo?"
          message="Mitten won't keep a copy of it."
          confirmLabel="Remove"
          cancelLabel="Keep photo"
          onConfirm={() => {
            setPhotoToRemove(null);
            removePhoto(photoToRemove);
          }}
          onCancel={() => setPhotoToRemove(null)}
        />
      )}
    </Card>
  );
}
