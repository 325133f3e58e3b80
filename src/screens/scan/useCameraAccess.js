import { useEffect, useRef, useState } from 'react';

import { useIsContentVisible } from '../../context/lockHooks';
import { useServices } from '../../context/ServicesContext';

/** Asks for the camera once, and checks again on each return from Settings. Returns null until it is known. */
export function useCameraAccess() {
  const { cameraPermission } = useServices();
  const isVisible = useIsContentVisible();
  const [isGranted, setIsGranted] = useState(null);
  const hasAskedRef = useRef(false);

  useEffect(() => {
    if (isVisible) {
      const result = hasAskedRef.current ? cameraPermission.isGranted() : cameraPermission.requestAccess();
      hasAskedRef.current = true;
      result.then(setIsGranted, () => setIsGranted(false));
    }
  }, [cameraPermission, isVisible]);

  return isGranted;
}
