import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import LiveHint from './LiveHint';
import { useCameraAccess } from './useCameraAccess';
import { useLiveEvaluation } from './useLiveEvaluation';
import EmptyState from '../../components/EmptyState';
import { useIsContentVisible } from '../../context/lockHooks';
import { useServices } from '../../context/ServicesContext';
import { colors } from '../../styles/tokens';
import { useToastAction } from '../common/useAction';

function Viewfinder({ cameraRef, isTorchOn, isReady, isPaused, onReadyChange, onError }) {
  const { Camera } = useServices();
  const evaluation = useLiveEvaluation(cameraRef, isReady && !isPaused);
  useEffect(() => () => onReadyChange(false), [onReadyChange]);
  return (
    <>
      <Camera ref={cameraRef} isTorchOn={isTorchOn} onReady={() => onReadyChange(true)} onError={onError} />
      {evaluation && <LiveHint evaluation={evaluation} />}
    </>
  );
}

export default function CameraArea(viewfinderProps) {
  const { linking } = useServices();
  const isGranted = useCameraAccess();
  const isVisible = useIsContentVisible();
  const [hasFailed, setHasFailed] = useState(false);
  const openSettings = useToastAction(linking.openSettings);

  if (isGranted === false || hasFailed) {
    const stateProps = hasFailed
      ? {
          title: 'The camera didn’t start',
          message: 'Another app may be using it. You can also import a photo.',
          actionLabel: 'Try again',
          onAction: () => setHasFailed(false),
        }
      : {
          title: 'Camera access is off',
          message: 'Aurelane uses the camera only to scan passports and licences. You can also import a photo.',
          actionLabel: 'Open Settings',
          onAction: openSettings.runAction,
        };
    return (
      <ScrollView contentContainerStyle={styles.message}>
        <EmptyState icon="camera-outline" {...stateProps} />
      </ScrollView>
    );
  }
  // The camera stops under the lock and in the background.
  return (
    <View style={styles.area}>
      {isGranted && isVisible && <Viewfinder {...viewfinderProps} onError={() => setHasFailed(true)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.surface },
  message: { flexGrow: 1 },
});
