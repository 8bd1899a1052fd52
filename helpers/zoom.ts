const MIN_ZOOM = 1;
const MAX_ZOOM = 8;
const ZOOM_STEPS = [2, 4];

export const clampZoom = (zoom: number, deviceMaxZoom: number): number =>
  Math.max(MIN_ZOOM, Math.min(zoom, deviceMaxZoom, MAX_ZOOM));

export const getNextZoomStep = (zoom: number, deviceMaxZoom: number): number =>
  ZOOM_STEPS.find(step => step > zoom && step <= deviceMaxZoom) ?? MIN_ZOOM;
