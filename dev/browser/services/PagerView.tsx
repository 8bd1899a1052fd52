import {useEffect, useRef, type FC, type UIEvent} from 'react';
import type {PagerViewProps} from '../../../services/Services';

const PAGE_CHANGE_DISTANCE_PX = 50;

export const PagerView: FC<PagerViewProps> = ({
  pageIndex,
  onPageChange,
  children,
}) => {
  const pagerRef = useRef<HTMLDivElement>(null);
  // The end of a programmatic scroll can arrive after the next change of `pageIndex`.
  const isUserScrollRef = useRef(false);
  const markUserScroll = () => {
    isUserScrollRef.current = true;
  };

  useEffect(() => {
    isUserScrollRef.current = false;
    const pager = pagerRef.current;
    pager?.scrollTo({left: pageIndex * pager.clientWidth, behavior: 'smooth'});
  }, [pageIndex]);

  // Scroll snapping would override each step of a mouse drag, so it is off until the drag settles.
  const handleMouseDown = ({currentTarget: pager}: UIEvent) => {
    const startOffset = pageIndex * pager.clientWidth;
    const finishDrag = () => {
      const distance = pager.scrollLeft - startOffset;
      const direction =
        Math.abs(distance) > PAGE_CHANGE_DISTANCE_PX ? Math.sign(distance) : 0;
      pager.classList.toggle('dragging', distance !== 0);
      pager.scrollTo({
        left: startOffset + direction * pager.clientWidth,
        behavior: 'smooth',
      });
    };
    pager.classList.add('dragging');
    window.addEventListener('mouseup', finishDrag, {once: true});
  };

  const handleScrollEnd = ({currentTarget: pager}: UIEvent) => {
    if (pager.matches('.dragging:active')) {
      return;
    }
    pager.classList.remove('dragging');
    const visibleIndex = Math.round(pager.scrollLeft / pager.clientWidth);
    if (isUserScrollRef.current && visibleIndex !== pageIndex) {
      onPageChange(visibleIndex);
    }
  };

  return (
    <div
      ref={pagerRef}
      className="pager"
      onPointerDownCapture={markUserScroll}
      onWheelCapture={markUserScroll}
      onMouseDown={handleMouseDown}
      onScrollEnd={handleScrollEnd}>
      {children.map((page, index) => (
        <div
          key={index}
          aria-hidden={index !== pageIndex}
          inert={index !== pageIndex}>
          {page}
        </div>
      ))}
    </div>
  );
};
