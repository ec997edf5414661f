import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, Row, Tappable, type IconName } from '@/components/ui';
import { color, corner, gap, touch } from '@/theme';
import { AimingFrame } from './AimingFrame';
import { CameraTrouble } from './CameraTrouble';
import { ZOOM_FACTORS, type CameraState, type ZoomFactor } from './code-camera.types';
import { CodeCamera } from './CodeCamera';

interface Props {
  isOn: boolean;
  /** Makes room for what is typed or offered beneath it, and keeps scanning. */
  isShrunk: boolean;
  onRestart: () => void;
  onLook: (texts: string[]) => void;
  onRepeat: (() => void) | undefined;
}

/** Torch and zoom keep their setting from one machine to the next. */
export function Viewfinder({ isOn, isShrunk, onRestart, onLook, onRepeat }: Props): ReactElement {
  const [camera, setCamera] = useState<CameraState>({ kind: 'starting' });
  const [starts, setStarts] = useState(0);
  const [isTorchOn, setTorchOn] = useState(false);
  const [zoom, setZoom] = useState<ZoomFactor>(1);
  const isWorking = camera.kind === 'starting' || camera.kind === 'live';

  const onState = useCallback(
    (state: CameraState) => {
      onRestart();
      setCamera(state);
    },
    [onRestart],
  );

  return (
    <>
      <View style={[styles.window, isShrunk ? styles.shrunk : styles.full, !isWorking && styles.hidden]}>
        {isOn && <CodeCamera key={starts} isTorchOn={isTorchOn} zoom={zoom} onState={onState} onLook={onLook} />}
        {!isShrunk && <AimingFrame hint={camera.kind === 'live' ? 'Point at a label' : 'Starting the camera'} />}
        {!isShrunk && onRepeat && (
          <View style={styles.repeat}>
            <Button label="Read the same label again" icon="refresh" onPress={onRepeat} />
          </View>
        )}
        {camera.kind === 'live' && (
          <Row style={styles.controls}>
            {camera.hasTorch && (
              <LensButton
                label="Torch"
                setting={isTorchOn ? 'on' : 'off'}
                icon="flashlight"
                isSet={isTorchOn}
                onPress={() => setTorchOn(!isTorchOn)}
              />
            )}
            {camera.hasZoom && (
              <LensButton
                label="Zoom"
                setting={`${zoom}×`}
                icon="search"
                isSet={zoom > 1}
                onPress={() => setZoom(ZOOM_FACTORS.find((factor) => factor > zoom) ?? 1)}
              />
            )}
          </Row>
        )}
      </View>
      {!isWorking && <CameraTrouble camera={camera} onRetry={() => setStarts(starts + 1)} />}
    </>
  );
}

interface LensButtonProps {
  label: string;
  setting: string;
  icon: IconName;
  isSet: boolean;
  onPress: () => void;
}

function LensButton({ label, setting, icon, isSet, onPress }: LensButtonProps): ReactElement {
  const ink = isSet ? 'onAccent' : 'ink';
  return (
    <Tappable
      label={label}
      accessibilityValue={{ text: setting }}
      onPress={onPress}
      style={[styles.lensButton, isSet && styles.set]}
    >
      <Icon name={icon} ink={ink} />
      <AppText kind="strong" ink={ink}>
        {label} {setting}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  window: {
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: color.panelEdge,
    overflow: 'hidden',
    backgroundColor: color.field,
  },
  full: { flexGrow: 1, minHeight: 240 },
  shrunk: { height: touch.main + 2 * gap.usual },
  repeat: { position: 'absolute', top: gap.usual, left: gap.usual, right: gap.usual },
  hidden: { display: 'none' },
  controls: {
    position: 'absolute',
    left: gap.usual,
    right: gap.usual,
    bottom: gap.usual,
    justifyContent: 'space-between',
  },
  lensButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.tight,
    minHeight: touch.main,
    paddingHorizontal: gap.usual,
    borderRadius: corner.round,
    backgroundColor: color.veil,
  },
  set: { backgroundColor: color.accent },
});
