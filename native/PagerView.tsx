import {useEffect, useRef, useState, type FC} from 'react';
import {StyleSheet} from 'react-native';
import NativePagerView from 'react-native-pager-view';
import type {PagerViewProps} from '../services/Services';

export const PagerView: FC<PagerViewProps> = ({
  pageIndex,
  onPageChange,
  children,
}) => {
  const pagerRef = useRef<NativePagerView>(null);
  const nativePageIndexRef = useRef(pageIndex);
  const [initialPageIndex] = useState(pageIndex);

  useEffect(() => {
    // After a swipe, setPage would interrupt the scroll that is still settling.
    if (pageIndex !== nativePageIndexRef.current) {
      nativePageIndexRef.current = pageIndex;
      pagerRef.current?.setPage(pageIndex);
    }
  }, [pageIndex]);

  return (
    <NativePagerView
      ref={pagerRef}
      initialPage={initialPageIndex}
      onPageSelected={({nativeEvent: {position}}) => {
        if (position !== nativePageIndexRef.current) {
          nativePageIndexRef.current = position;
          onPageChange(position);
        }
      }}
      style={styles.pager}>
      {children}
    </NativePagerView>
  );
};

const styles = StyleSheet.create({pager: {flex: 1}});
