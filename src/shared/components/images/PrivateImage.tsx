import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

export interface PrivateImageProps extends Pick<
  ImageProps,
  'style' | 'contentFit' | 'onLoad' | 'onError' | 'allowDownscaling'
> {
  label: string;
}

/** The app's one image component. It keeps no copy, where expo-image would cache to disk. */
export function PrivateImage({
  base64,
  label,
  ...image
}: PrivateImageProps & { base64: string }): ReactNode {
  // The decoders tell JPEG from PNG by the bytes, whatever type the address names.
  const source = { uri: `data:image/jpeg;base64,${base64}` };
  return (
    <Image
      {...image}
      source={source}
      cachePolicy="none"
      // VoiceOver skips an image without this. TalkBack would stop twice on one in a button.
      accessible={Platform.OS === 'ios'}
      accessibilityLabel={label}
    />
  );
}
