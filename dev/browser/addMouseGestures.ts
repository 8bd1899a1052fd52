const DRAG_THRESHOLD_PX = 10;

const findAncestor = (event: Event, predicate: (element: Element) => boolean) =>
  event
    .composedPath()
    .filter(target => target instanceof HTMLElement)
    .find(predicate);

const canScrollHorizontally = (element: Element) =>
  element.scrollWidth > element.clientWidth &&
  getComputedStyle(element).overflowX === 'auto';

const canScrollVertically = (element: Element) =>
  element.scrollHeight > element.clientHeight &&
  getComputedStyle(element).overflowY === 'auto';

/**
 * Makes a mouse drag act as a touch does: it scrolls horizontally and cancels the press.
 * The wheel scrolls horizontally where no ancestor scrolls vertically.
 */
export const addMouseGestures = () => {
  let scrollContainer: Element | undefined;
  let pressPoint = {x: 0, y: 0};
  let hasDragged = false;

  const startPress = (event: PointerEvent) => {
    scrollContainer = findAncestor(event, canScrollHorizontally);
    pressPoint = event;
    hasDragged = false;
  };

  const trackDrag = ({buttons, x, y, movementX}: MouseEvent) => {
    if (buttons === 1) {
      hasDragged ||=
        Math.hypot(x - pressPoint.x, y - pressPoint.y) > DRAG_THRESHOLD_PX;
      scrollContainer?.scrollBy({left: -movementX});
    }
  };

  const cancelClickAfterDrag = (event: MouseEvent) => {
    // `detail` is 0 for a click from the keyboard.
    if (hasDragged && event.detail > 0) {
      event.stopPropagation();
    }
  };

  const redirectWheel = (event: WheelEvent) => {
    if (event.deltaX === 0 && !findAncestor(event, canScrollVertically)) {
      findAncestor(event, canScrollHorizontally)?.scrollBy({
        left: event.deltaY,
      });
    }
  };

  window.addEventListener('pointerdown', startPress, {capture: true});
  window.addEventListener('mousemove', trackDrag, {capture: true});
  window.addEventListener('click', cancelClickAfterDrag, {capture: true});
  window.addEventListener('wheel', redirectWheel, {capture: true});
};
