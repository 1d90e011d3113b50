import {
  addDealPhoto,
  deleteDealPhoto,
  getDealPhoto,
  getDealRecord,
  MAX_DEAL_PHOTOS,
  type DealPhoto,
} from '@flipwright/core/api/deal-records';
import { formatTimestamp } from '@flipwright/core/calendar';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { useAction, useApiMutation } from '@/ui/actions';
import { newId } from '@/api/new-id';
import type { PickedFile } from '@/platform/contracts';
import { pickPhoto } from '@/platform/pick-photo';
import { Button, confirm, Row, Section, Sheet, Tappable, Text } from '@/ui';
import { ApiImage } from '@/ui/ApiImage';
import { PhotoPermissionNotice } from '@/ui/PhotoPermissionNotice';

function PhotoSheet({ id, photo, onClose }: { id: string; photo: DealPhoto; onClose(): void }): ReactNode {
  const isOnline = useIsOnline();
  const address = { id, photoId: photo.id };
  const remove = useApiMutation(deleteDealPhoto, { refreshes: [getDealRecord], onSuccess: onClose });
  const askToRemove = async (): Promise<void> => {
    const question = {
      title: 'Remove this photo?',
      message: 'It is deleted from the deal for good.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (await confirm(question)) remove.mutate(address);
  };
  return (
    <Sheet
      title="Photo"
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          label="Remove photo"
          busy={remove.isPending}
          disabled={!isOnline}
          onPress={() => void askToRemove()}
        />
      }
    >
      <ApiImage
        endpoint={getDealPhoto}
        input={address}
        label="The photo, enlarged"
        resizeMode="contain"
        style={styles.large}
      />
      <Text variant="note">Added {formatTimestamp(photo.addedAt)}</Text>
    </Sheet>
  );
}

export function DealPhotos({ id, photos }: { id: string; photos: DealPhoto[] }): ReactNode {
  const isOnline = useIsOnline();
  const [shown, setShown] = useState<DealPhoto | null>(null);
  const upload = useAction(
    ({ photoId, file }: { photoId: string; file: PickedFile }) => call(addDealPhoto, { id, photoId }, { file }),
    { refreshes: [getDealRecord] },
  );
  const pick = useAction(() => pickPhoto(), {
    onSuccess: (file) => file && file !== 'denied' && upload.mutate({ photoId: newId(), file }),
  });
  const isFull = photos.length >= MAX_DEAL_PHOTOS;
  return (
    <Section
      title="Photos"
      action={
        <Button
          kind="quiet"
          icon={ImagePlus}
          label="Add photo"
          busy={upload.isPending}
          disabled={!isOnline || isFull}
          onPress={() => pick.mutate()}
        />
      }
    >
      {pick.data === 'denied' && <PhotoPermissionNotice />}
      {photos.length === 0 ? (
        <Text variant="note">
          Keep the walk-through and the finished rooms with the deal. Location data is removed from each photo.
        </Text>
      ) : (
        <Row wrap>
          {photos.map((photo, index) => (
            <Tappable
              key={photo.id}
              isFilled
              aria-label={`Open photo ${index + 1}`}
              onPress={() => setShown(photo)}
              style={styles.tile}
            >
              <ApiImage
                endpoint={getDealPhoto}
                input={{ id, photoId: photo.id, size: 'small' }}
                label={`Photo ${index + 1}`}
                style={styles.small}
              />
            </Tappable>
          ))}
        </Row>
      )}
      {isFull && <Text variant="note">A deal holds {MAX_DEAL_PHOTOS} photos. Remove one to add another.</Text>}
      {shown && <PhotoSheet id={id} photo={shown} onClose={() => setShown(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { width: '31.4%' },
  small: { aspectRatio: 4 / 3 },
  large: { aspectRatio: 1 },
});
