/** Width and height of the square viewBox that contains every path in this module. The horse faces right. */
export const HORSE_HEAD_VIEW_BOX_SIZE = 100;

/** Head, near ear and neck. The jawline is a gap in the outline, so it stays visible in a single colour. */
export const HEAD_AND_NECK_PATH =
  'M57 20 C55.8 14.5 59 9 64.8 5.8 C66.2 10.8 66 15.8 64 20.5 C69 23 73 27.5 76 33.5 C79.5 41 85 48.5 91 54.5 ' +
  'C93.4 56.9 94.4 59.5 94 62.2 C93.6 65.4 91.2 68 88 67.8 C86.4 66.8 85 65.4 83.6 63.4 ' +
  'C84.2 65.6 85.4 67.3 86.9 68.5 C84.6 70.2 80.8 69.4 79.2 65.8 C77 62.2 73 59 68.5 56.5 C59.5 57 52.5 49.5 55 38 ' +
  'C51.4 43 50.8 50 52.6 56.5 C54.8 64.5 60.4 70.5 63 78 C65.1 84 64.5 90.5 61 96 C54 84.5 39 77 21 78 ' +
  'C26 69 26 59 28.5 49 C32 34 42 22 57 20 Z';

export const FAR_EAR_PATH =
  'M64.8 21.5 C66.6 18 67.3 15.2 67.4 12.2 C68.6 10.6 70.2 9.4 72 8.6 C72.6 13.4 71.4 18.4 68 23 Z';

/** The mane does not touch the crest, so the two shapes stay distinct in a single colour. */
export const MANE_PATH =
  'M54.8 18.3 C48.5 12.8 39 13.5 32 17 C29 18.5 26 19.2 22.5 18.8 C25.5 22 31 22.8 37.5 20.6 ' +
  'C25 24.6 22 34.5 10.5 34.5 C14.5 38.4 21 37.6 26.5 33.6 C17.5 41.5 16.5 51.5 6 54.5 C11 56.6 16.5 54.4 20.6 49 ' +
  'C15.6 58 16 67.5 7.5 73.5 C11.5 73.8 15 71.6 17.6 67.6 C16.6 73 14.8 77.2 11.5 80.5 C24 75 23.5 60 26.5 48.5 ' +
  'C30 33.5 39.5 21.5 54.8 18.3 Z';

export const FORELOCK_PATH =
  'M62.5 20.8 C68.5 18.4 74 21.8 77 27.4 C78.6 30.4 80 33 82.8 34.8 C80.2 35 77.8 34 75.8 32.2 ' +
  'C72.4 29 66.2 27.4 62.5 20.8 Z';

/** Eye, nostril and inner ear. They are drawn over the head, or cut out of it on a transparent background. */
export const FACE_DETAILS_PATH =
  'M66.6 34 C69.4 32.6 72.6 34.4 72.8 38 C69.8 39 67 37.4 66.6 34 Z ' +
  'M86.8 56 C89 55.6 91.2 58 90.6 60.8 C88.6 60.4 87.1 58.4 86.8 56 Z ' +
  'M60.2 19.4 C59.4 16.2 60.6 13 63 10.6 C63.2 13.8 62.2 16.8 60.2 19.4 Z';
