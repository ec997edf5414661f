import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

/** The native side of expo-camera. The library's own JavaScript runs on top of it. */
export const camera = {
  permission: 'granted',
  microphonePermission: 'granted',
  /** What the user answers when the system asks. */
  answer: 'granted',
  prompts: 0,
  /** The props of each native view that is mounted. */
  views: new Set(),
  /** The view's native methods, such as `takePicture` and `record`. */
  methods: {},
  codesInPhoto: [],
};

const AT_FIRST = { ...camera };

export function resetCamera() {
  Object.assign(camera, AT_FIRST);
}

function permissionCalls(name) {
  const get = async () => {
    const status = camera[name];
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
  };
  const request = () => {
    camera.prompts++;
    if (camera[name] === 'undetermined') camera[name] = camera.answer;
    return get();
  };
  return [get, request];
}

const [getCameraPermissionsAsync, requestCameraPermissionsAsync] = permissionCalls('permission');
const [getMicrophonePermissionsAsync, requestMicrophonePermissionsAsync] = permissionCalls('microphonePermission');

export const nativeCameraModule = {
  getCameraPermissionsAsync,
  requestCameraPermissionsAsync,
  getMicrophonePermissionsAsync,
  requestMicrophonePermissionsAsync,
  scanFromURLAsync: async () => camera.codesInPhoto,
};

export function NativeCameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => camera.methods);
  useEffect(() => {
    camera.views.add(props);
    return () => void camera.views.delete(props);
  });
  const becomeReady = useEffectEvent(() => props.onCameraReady?.());
  useEffect(() => {
    const timer = setTimeout(becomeReady);
    return () => clearTimeout(timer);
  }, []);
  return null;
}
