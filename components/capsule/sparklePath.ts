/** A four-pointed star of radius 10 around the origin. */
export const SPARKLE_PATH = 'M0 -10Q1.8 -1.8 10 0Q1.8 1.8 0 10Q-1.8 1.8 -10 0Q-1.8 -1.8 0 -10Z';
