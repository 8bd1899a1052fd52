export const WINDOW_SIZE = {width: 390, height: 844};
