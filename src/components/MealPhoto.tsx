import { useQuery } from '@tanstack/react-query';
import { Image, type ImageSource } from 'expo-image';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';

interface MealPhotoProps {
  /** A photo on the server. */
  photoUrl?: string | null;
  /** A photo on the phone, which takes precedence over photoUrl. */
  localUri?: string | null;
  /** Omit it when the photo is decorative. */
  label?: string;
  /** Sets the size and the corner radius. */
  className: string;
}

function useAuthorizedSource(photoUrl: string | null | undefined): ImageSource | null {
  const { apiUrl } = useServices();
  const session = useSession();
  const headersQuery = useQuery({
    queryKey: ['photoHeaders', photoUrl],
    queryFn: async () => ({ Authorization: `Bearer ${await session.getAccessToken()}` }),
    enabled: Boolean(photoUrl),
    // Offline, the image cache can serve the photo without a token.
    networkMode: 'always',
    retry: false,
  });
  if (!photoUrl || headersQuery.isPending) return null;
  return { uri: apiUrl + photoUrl, cacheKey: photoUrl, headers: headersQuery.data };
}

export function MealPhoto({ photoUrl, localUri, label, className }: MealPhotoProps): ReactNode {
  const serverSource = useAuthorizedSource(photoUrl);
  return (
    <View
      aria-hidden={label === undefined}
      className={cn('overflow-hidden bg-surface-secondary', className)}
    >
      <Image
        source={localUri ? { uri: localUri } : serverSource}
        recyclingKey={localUri ?? photoUrl}
        accessible={label !== undefined}
        accessibilityLabel={label ?? ''}
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
