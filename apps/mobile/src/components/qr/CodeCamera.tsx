import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { memo, useCallback, useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { textsOf } from '@/services/code-reader.service';
import { LookCollector } from '@/utils/look-collector';
import type { CodeCameraProps, ZoomFactor } from './code-camera.types';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

/** The camera takes a share of its greatest zoom, and does not tell what that is: a power of about 120 on iOS, a part of about 8 on Android. */
function zoomShare(factor: ZoomFactor): number {
  if (factor === 1) return 0;
  return Platform.OS === 'ios' ? Math.log(factor) / Math.log(120) : factor / 8;
}

export const CodeCamera = memo(function CodeCamera({
  isTorchOn,
  zoom,
  onState,
  onLook,
}: CodeCameraProps): ReactElement | null {
  const access = useCameraAccess();
  const [looks] = useState(() => new LookCollector(onLook));

  useEffect(() => {
    onState(
      access === 'denied' ? { kind: 'denied', openSettings: () => Linking.openSettings() } : { kind: 'starting' },
    );
    return () => looks.stop();
  }, [access, onState, looks]);

  const onScanned = useCallback((result: BarcodeScanningResult) => looks.add(textsOf([result])), [looks]);

  if (access !== 'granted') return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      zoom={zoomShare(zoom)}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={onScanned}
      onMountError={() => onState({ kind: 'failed' })}
      onCameraReady={() => {
        looks.start();
        onState({ kind: 'live', hasTorch: !(Platform.OS === 'ios' && Platform.isPad), hasZoom: true });
      }}
    />
  );
});
