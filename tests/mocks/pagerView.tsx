import {
  Children,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import {View} from 'react-native';

const createInitialState = () => ({
  /** The argument of each `setPage` call. */
  requestedPageIndexes: [],
  /** Takes a page index; null until a pager mounts. */
  swipeToPage: null,
});

export const pager = createInitialState();

beforeEach(() => {
  Object.assign(pager, createInitialState());
});

/** Every page stays mounted; only the current one is accessible. */
const PagerView = ({ref, initialPage = 0, onPageSelected, children}) => {
  const [position, setPosition] = useState(initialPage);
  const emitPageSelected = useEffectEvent(onPageSelected);

  useImperativeHandle(ref, () => ({
    setPage: pageIndex => {
      pager.requestedPageIndexes.push(pageIndex);
      setPosition(pageIndex);
    },
  }));

  useEffect(() => {
    pager.swipeToPage = setPosition;
  }, []);

  // The event also fires for the initial page and after `setPage`.
  useEffect(() => {
    emitPageSelected({nativeEvent: {position}});
  }, [position]);

  return Children.map(children, (page, pageIndex) => (
    <View aria-hidden={pageIndex !== position}>{page}</View>
  ));
};

export default PagerView;
