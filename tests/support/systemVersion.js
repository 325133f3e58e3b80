import { Platform } from 'react-native';

/** Mocks `Platform.Version` with this platform's entry in `versions`. */
export function setSystemVersion(versions) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select(versions));
}
