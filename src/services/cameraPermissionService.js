import { Camera } from 'expo-camera';

export const cameraPermissionService = {
  isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
