import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Whether the user has asked the device to keep movement down. */
export function useReducedMotion() {
  const [isReduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(
      isEnabled => isEnabled && setReduced(true),
    );
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => listener.remove();
  }, []);
  return isReduced;
}
