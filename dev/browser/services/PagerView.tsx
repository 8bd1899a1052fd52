import {useEffect, useRef, type FC, type UIEvent} from 'react';
import type {PagerViewProps} from '../../../services/Services';

export const PagerView: FC<PagerViewProps> = ({
  pageIndex,
  onPageChange,
  children,
}) => {
  const pagerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const pager = pagerRef.current;
    pager?.scrollTo({left: pageIndex * pager.clientWidth, behavior: 'smooth'});
  }, [pageIndex]);

  const handleScrollEnd = ({currentTarget: pager}: UIEvent) => {
    const visibleIndex = Math.round(pager.scrollLeft / pager.clientWidth);
    if (visibleIndex !== pageIndex) {
      onPageChange(visibleIndex);
    }
  };

  return (
    <div ref={pagerRef} className="pager" onScrollEnd={handleScrollEnd}>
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
