import type { Area } from './vocabulary';

/** The figure is drawn as in a mirror: the user's left side is on the left. */
export const BODY_MAP = {
  viewBox: '15 0 170 380',
  aspectRatio: 170 / 380,
  head: { cx: 100, cy: 25, rx: 16, ry: 19 },
  torsoPath:
    'M93 42C93 53 86 56 74 59C66 61 66 72 68 86C70 100 73 113 71 130H129C127 113 130 100 132 86C134 72 134 61 126 59C114 56 107 53 107 42Z',
  leftFootPath: 'M71.5 356C69 362 64 367 67 370C71 373 88 373 91 369C92.5 365 91.5 360 91 356C85 358 78 358 71.5 356Z',
  /** Turns a left-side path into its right-side counterpart. */
  mirrorTransform: 'translate(200 0) scale(-1 1)',
};

export const LEFT_AREA_PATHS: Record<Area, string> = {
  arms: 'M65 63C55 65 51 76 48 90C45 106 41 119 38 133C35 147 33 160 31 171C30 179 26 185 28 191C31 198 39 196 41 188C42 182 42 178 44 173C48 162 53 150 56 138C59 126 64 114 66 99C65 88 62 74 65 63Z',
  hips: 'M99 133L70 133C64 146 56 158 55 180C70 183 86 186 99 187Z',
  thighs: 'M55 183C55 209 61 229 64 247C74 250 86 250 96 247C97 229 98 210 98 190C85 189 70 186 55 183Z',
  knees: 'M64.4 250C65.5 258 65 266 64 275C74 278 85 278 95 275C94.5 267 95 259 95.7 250C86 253 74 253 64.4 250Z',
  calves: 'M63.7 278C61 300 68 316 71.5 332C78 334 85 334 91 332C93 316 97.5 300 95.2 278C85 281 74 281 63.7 278Z',
  ankles:
    'M72.1 335C73.5 342 73.5 347 72.3 353C78 355 85 355 90.7 353C89.8 347 89.9 341 90.6 335C85 337 78 337 72.1 335Z',
};

export const AREAS_TOP_TO_BOTTOM: readonly Area[] = ['arms', 'hips', 'thighs', 'knees', 'calves', 'ankles'];

/** Touch targets, larger than the shapes, in percent of the map. `outer` and `inner` count from the side's edge. */
export const AREA_TARGETS: Record<Area, { top: number; bottom: number; inner: number; outer: number }> = {
  arms: { top: 14, bottom: 52, outer: 0, inner: 26 },
  hips: { top: 32, bottom: 49, outer: 26, inner: 50 },
  thighs: { top: 49, bottom: 64, outer: 16, inner: 50 },
  knees: { top: 64, bottom: 75, outer: 0, inner: 50 },
  calves: { top: 75, bottom: 87, outer: 0, inner: 50 },
  ankles: { top: 87, bottom: 100, outer: 0, inner: 50 },
};
