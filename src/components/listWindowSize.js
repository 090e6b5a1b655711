/**
 * The `windowSize` of a long list: the visible screen, two above and two below. With fewer, a fast
 * scroll outruns the rendering and shows a blank area. The default of 21 mounts hundreds of rows.
 */
export const LIST_WINDOW_SIZE = 5;
