/** How long a finger rests before it holds the crosshair. */
export const HOLD_MS = 250;
/** How far a finger or a mouse may stray and still be resting. */
export const SLOP_PIXELS = 8;
