/**
 * The Drillside mark: a player marker, the pass that leaves it and the curved run that comes back,
 * which together read as a D. Stroke marker and paths with round caps and joins; fill none.
 * `npm run icons` renders the app icon and the splash image from these values.
 */
export const BRAND_MARK = {
  viewBox: '0 0 100 100',
  strokeWidth: 8,
  marker: { cx: 27, cy: 20, r: 8.5 },
  runPath: 'M47 20H52A30 30 0 0 1 52 80H45M54 69L43 80L54 91',
  passPath: 'M27 43V55M27 68V80',
  colors: { marker: '#34D399', line: '#F8FAFC', background: '#0F172A' },
} as const;
