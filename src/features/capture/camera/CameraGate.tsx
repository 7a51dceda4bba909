import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/lib/ServicesContext';
import { Button, EmptyState, Screen, Seal, showError } from '@/shared/components';
import { icons } from '@/shared/icons';
import { darkColors } from '@/shared/theme';

import { strings } from '../strings';
import { useBackButton } from './useBackButton';
import { useCameraAccess } from './useCameraAccess';
import { useIsInView } from './useIsInView';

interface CameraGateProps {
  title: string;
  onClose(): void;
  onImport(): void;
  children(onFail: () => void): ReactNode;
}

/**
 * Mounts its children only while a camera may run, which is what stops the camera and its torch.
 * Where none can, it says why and offers a photo instead.
 */
export function CameraGate({ title, onClose, onImport, children }: CameraGateProps): ReactNode {
  const { system } = useServices();
  const access = useCameraAccess();
  const isInView = useIsInView();
  const [hasFailed, setHasFailed] = useState(false);
  const state = hasFailed ? 'failed' : access;
  useBackButton(isInView, onClose);

  if (state === 'granted' && isInView) return children(() => setHasFailed(true));
  if (state === 'granted' || state === null) return <View style={styles.dark} />;

  return (
    <Screen title={title} onBack={onClose}>
      <EmptyState
        {...strings.cameraTrouble[state]}
        art={<Seal tone="expiring" size={112} {...strings.cameraSeal} icon={icons.camera} />}
      >
        {state === 'denied' && (
          <Button
            label={strings.openSettings}
            onPress={() => system.openSettings().catch(showError)}
          />
        )}
        {state === 'failed' && (
          <Button label={strings.tryAgain} onPress={() => setHasFailed(false)} />
        )}
        <Button
          label={strings.importPhoto}
          variant={state === 'noCamera' ? 'primary' : 'outline'}
          onPress={onImport}
        />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dark: { flex: 1, backgroundColor: darkColors.page },
});
