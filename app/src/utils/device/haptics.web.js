// Browsers offer only a coarse buzz, which is worse than none.
export const haptic = () => {};
