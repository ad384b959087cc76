import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Collateral } from '@lending/core';
import { Button, LoadingState, Notice, Row } from '@/components/base';
import { FieldCard } from '@/components/form';
import { usePhotoDraft } from '@/hooks/usePhotoDraft';
import { type PhotoSource, pickPhoto, recoverPhoto, shrinkPhoto } from '@/services/photos';
import type { Upload } from '@/services/upload';
import { Photo, StoredPhoto } from './Photo';

const UNREADABLE: Record<PhotoSource, string> = {
  camera: 'No photo came from the camera. Try again, or save without one.',
  library: 'This file is not a picture that we can open. Choose a JPEG or PNG photo.',
};

interface Props<V extends FieldValues> {
  form: UseFormReturn<V>;
  item?: Collateral;
  required?: boolean;
  photo: Upload | undefined;
  onChange: (photo: Upload | undefined) => void;
  /** A chosen photo is being shrunk, which takes seconds on a slow phone. */
  preparing: boolean;
  onPreparing: (preparing: boolean) => void;
}

export function PhotoField<V extends FieldValues>({
  form,
  item,
  required,
  photo,
  onChange,
  preparing,
  onPreparing,
}: Props<V>): ReactElement {
  const [denied, setDenied] = useState(false);
  const [error, setError] = useState<string>();

  async function take(source: PhotoSource, picking: ReturnType<typeof pickPhoto>): Promise<void> {
    setError(undefined);
    try {
      const picked = await picking;
      setDenied(picked === 'denied');
      if (typeof picked === 'string') return;
      onPreparing(true);
      onChange(await shrinkPhoto(picked));
    } catch {
      setError(UNREADABLE[source]);
    } finally {
      onPreparing(false);
    }
  }

  const keepingDraft = usePhotoDraft(form, () => take('camera', recoverPhoto()));
  const pick = (source: PhotoSource): Promise<void> =>
    take(
      source,
      keepingDraft(() => pickPhoto(source)),
    );

  return (
    <FieldCard label={required ? 'Photo' : 'Photo (optional)'}>
      {preparing && <LoadingState message="Preparing the photo…" />}
      {photo ? <Photo uri={photo.uri} /> : item?.photoId && <StoredPhoto item={item} />}
      {denied && (
        <Notice
          message={`The camera is not allowed. You can ${required ? 'choose' : 'save without'} a photo, or allow the camera in your phone's settings.`}
          action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
        />
      )}
      <Notice tone="bad" message={error} />
      <Row>
        <Button grow small kind="outlined" icon="camera" label="Take photo" onPress={() => pick('camera')} />
        <Button
          grow
          small
          kind="outlined"
          icon="image"
          label="Choose photo"
          onPress={() => pick('library')}
        />
      </Row>
      {photo && <Button small kind="text" label="Remove this photo" onPress={() => onChange(undefined)} />}
    </FieldCard>
  );
}
