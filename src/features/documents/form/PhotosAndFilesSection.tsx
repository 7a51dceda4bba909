import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AddAttachmentButton, AttachmentRow } from '@/features/attachments';
import { sealPhoto } from '@/lib/files/sealPhoto';
import { useAction } from '@/lib/queries';
import type { Services } from '@/lib/services';
import { TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { PhotoStrip } from '../components/PhotoStrip';
import { strings } from '../strings';
import type { DocumentFormValues } from './formValues';

async function pickAndSeal(services: Services): Promise<string | null> {
  const uri = await services.photos.pick();
  return uri === null ? null : sealPhoto(services, uri);
}

export function PhotosAndFilesSection(): ReactNode {
  const photos = useController<DocumentFormValues, 'images'>({ name: 'images' }).field;
  const files = useController<DocumentFormValues, 'attachments'>({ name: 'attachments' }).field;
  const addPhoto = useAction(pickAndSeal, {
    onSuccess(name) {
      if (name !== null) photos.onChange([...photos.value, name]);
    },
  });

  return (
    <View>
      <PhotoStrip
        names={photos.value}
        onRemove={(removed) => photos.onChange(photos.value.filter((name) => name !== removed))}
      />
      {files.value.map((file) => (
        <AttachmentRow
          key={file.id}
          attachment={file}
          onRemove={() => files.onChange(files.value.filter(({ id }) => id !== file.id))}
        />
      ))}
      <View style={styles.buttons}>
        <TextButton
          icon={icons.photo}
          label={strings.addPhoto}
          disabled={addPhoto.isPending}
          onPress={addPhoto.mutate}
        />
        <AddAttachmentButton
          source="file"
          others={files.value}
          onAdd={(added) => files.onChange([...files.value, added])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
