const DRAG_THRESHOLD_PX = 10;

const findAncestor = (event: Event, matches: (element: Element) => boolean) =>
  event
    .composedPath()
    .filter(target => target instanceof HTMLElement)
    .find(matches);

const canScrollHorizontally = (element: Element) =>
  element.scrollWidth > element.clientWidth &&
  getComputedStyle(element).overflowX === 'auto';

const canScrollVertically = (element: Element) =>
  element.scrollHeight > element.clientHeight &&
  getComputedStyle(element).overflowY === 'auto';

/** Makes a mouse drag act as a touch does: it scrolls horizontally and cancels the press. */
export const addMouseGestures = () => {
  let scroller: Element | undefined;
  let origin = {x: 0, y: 0};
  let hasDragged = false;

  const startPress = (event: PointerEvent) => {
    scroller = findAncestor(event, canScrollHorizontally);
    origin = event;
    hasDragged = false;
  };

  const trackDrag = ({buttons, x, y, movementX}: MouseEvent) => {
    if (buttons === 1) {
      hasDragged ||= Math.hypot(x - origin.x, y - origin.y) > DRAG_THRESHOLD_PX;
      scroller?.scrollBy({left: -movementX});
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
