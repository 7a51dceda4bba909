import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { sealPhoto } from '@/lib/files/sealPhoto';
import { useAction } from '@/lib/queries';
import type { Services } from '@/lib/services';
import { TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { PhotoStrip } from '../components/PhotoStrip';
import { strings } from '../strings';
import type { DocumentFormValues } from './formValues';

async function pickAndSeal(services: Services): Promise<string | null> {
  const uri = await services.photos.pick();
  return uri === null ? null : sealPhoto(services, uri);
}

export function PhotosSection(): ReactNode {
  const { field } = useController<DocumentFormValues, 'images'>({ name: 'images' });
  const add = useAction(pickAndSeal, {
    onSuccess(name) {
      if (name !== null) field.onChange([...field.value, name]);
    },
  });

  return (
    <View>
      <PhotoStrip
        names={field.value}
        onRemove={(removed) => field.onChange(field.value.filter((name) => name !== removed))}
      />
      <TextButton
        icon={icons.photo}
        label={strings.addPhoto}
        disabled={add.isPending}
        onPress={add.mutate}
      />
    </View>
  );
}
