/** Reanimated skips animations by itself when the system asks for reduced motion. */
export const TRANSITION_MS = 200;
