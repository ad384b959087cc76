import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';
import { type Collateral, collateralRoutes } from '@lending/core';
import { LoadingState, Notice } from '@/components/base';
import { usePhoto } from '@/hooks/useFile';
import { colors, corners } from '@/theme';

/** Never cached, so that no photo stays on the phone after signing out. */
export function Photo({ uri }: { uri: string }): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel="Photo of the item"
      cachePolicy="none"
      contentFit="contain"
      style={styles.photo}
    />
  );
}

export function StoredPhoto({
  item: { id, photoId },
}: {
  item: Pick<Collateral, 'id' | 'photoId'>;
}): ReactElement {
  const { uri, failure } = usePhoto(collateralRoutes.photo, {
    params: { id },
    query: { photoId: photoId ?? undefined },
  });
  if (uri) return <Photo uri={uri} />;
  if (!failure) return <LoadingState message="Loading the photo…" />;
  return <Notice message={failure.kind === 'refusal' ? failure.message : 'The photo needs a connection.'} />;
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: corners.field, backgroundColor: colors.inset },
});
