import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/app-services';
import { useTheme } from '@/context/theme-context';
import type { Hen } from '@/lib/hens/hen';
import { getNameInitial } from '@/lib/hens/hen-format';

const AVATAR_ACCENTS = ['amber', 'sky', 'violet', 'primary'] as const;

interface HenAvatarProps {
  hen: Pick<Hen, 'id' | 'name' | 'photoUri'>;
  size: number;
}

/** The hen's photo. Without one, or when its file is missing, her initial on a tint from her ID. */
export function HenAvatar({ hen, size }: HenAvatarProps): ReactElement {
  const { photoStore } = useServices();
  const { colors } = useTheme();
  const [missingPhotoUri, setMissingPhotoUri] = useState<string | null>(null);
  const accent =
    AVATAR_ACCENTS[parseInt(hen.id.slice(-2), 16) % AVATAR_ACCENTS.length] ?? 'primary';
  const { photoUri } = hen;
  const tileStyle = { width: size, height: size, borderRadius: size * 0.27 };

  return (
    <View
      aria-hidden
      style={[styles.tile, tileStyle, { backgroundColor: colors[`${accent}Tint`] }]}
    >
      {photoUri && photoUri !== missingPhotoUri ? (
        <Image
          testID="hen-photo"
          source={{ uri: photoStore.getPhotoUri(photoUri) }}
          style={tileStyle}
          onError={() => setMissingPhotoUri(photoUri)}
        />
      ) : (
        <Text variant={size >= 60 ? 'metric' : 'header'} color={accent} allowFontScaling={false}>
          {getNameInitial(hen.name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
