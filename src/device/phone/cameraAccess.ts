import { NativeModules, Platform } from 'react-native';

/**
 * The picker never checks this on iOS, and shows a black viewfinder after a
 * refusal, so ios/Baraha/CameraAccess.m asks first. Android lends its camera
 * app without a permission.
 */
export const requestCameraAccess = async (): Promise<boolean> =>
  Platform.OS === 'ios' ? NativeModules.CameraAccess.request() : true;
