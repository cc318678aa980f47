/** A phone has all its code with it, so drawing again is a fresh start. */
export const restartApp = drawAgain => drawAgain();
