import { ARTWORK_COLORS } from './theme';

/** The app icon's shapes, in a square of `size` units. */
export const LOGO = {
  size: 120,
  sun: { cx: 60, cy: 54, r: 24, fill: ARTWORK_COLORS.sun },
  waves: [
    { d: 'M0 68C20 56 38 76 62 67S102 54 120 62V120H0Z', fill: ARTWORK_COLORS.farWave },
    { d: 'M0 84C24 72 42 92 66 83S104 72 120 78V120H0Z', fill: ARTWORK_COLORS.middleWave },
    { d: 'M0 100C22 90 46 107 70 99S106 90 120 95V120H0Z', fill: ARTWORK_COLORS.nearWave },
  ],
};
