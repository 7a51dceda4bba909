import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/lib/ServicesContext';

import { PrivateImage, type PrivateImageProps } from './PrivateImage';
import { icons } from '../../icons';
import { strings } from '../../strings';
import { space, themedStyles } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

/** Shows a sealed file. One that is missing or damaged spoils only itself. */
export function SealedImage({ name, ...image }: PrivateImageProps & { name: string }): ReactNode {
  const styles = useStyles();
  const { files } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['sealedImage', name],
    queryFn: () => files.readBase64(name),
    // A sealed file never changes, and its plain copy leaves memory with the last view of it.
    staleTime: 'static',
    gcTime: 0,
  });

  if (data !== undefined) return <PrivateImage {...image} base64={data} />;
  return (
    <View style={[styles.blank, image.style]}>
      {isError && (
        <>
          <Icon icon={icons.photo} tone="textQuiet" />
          <Text variant="caption" tone="textQuiet" centered>
            {strings.imageMissing}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    backgroundColor: colors.well,
  },
}));
