import HapticFeedback from 'react-native-haptic-feedback';

const PATTERNS = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export const haptic = kind => HapticFeedback.trigger(PATTERNS[kind]);
