import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';
import { type Collateral, collateralRoutes } from '@lending/core';
import { LoadingState, Notice } from '@/components/base';
import { usePhoto } from '@/hooks/useFile';
import { colors, corners } from '@/theme';

interface Look {
  label?: string;
  /** For a page of text. */
  upright?: boolean;
}

/** Never cached, so that no photo stays on the phone after signing out. */
export function Photo({ uri, label = 'Photo of the item', upright }: Look & { uri: string }): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      cachePolicy="none"
      contentFit="contain"
      style={[styles.photo, upright && styles.upright]}
    />
  );
}

export function StoredPhoto({
  item: { id, photoId },
}: {
  item: Pick<Collateral, 'id' | 'photoId'>;
}): ReactElement {
  const photo = usePhoto(collateralRoutes.photo, {
    params: { id },
    query: { photoId: photoId ?? undefined },
  });
  return <FetchedPhoto photo={photo} />;
}

export function FetchedPhoto({
  photo: { uri, failure },
  ...look
}: Look & { photo: ReturnType<typeof usePhoto> }): ReactElement {
  if (uri) return <Photo uri={uri} {...look} />;
  if (!failure) return <LoadingState message="Loading the photo…" />;
  return <Notice message={failure.kind === 'refusal' ? failure.message : 'The photo needs a connection.'} />;
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: corners.field, backgroundColor: colors.inset },
  upright: { aspectRatio: 3 / 4 },
});
