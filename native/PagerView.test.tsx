import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {pager} from '../tests/mocks/pagerView';
import {PagerView} from './PagerView';

const createPager = (pageIndex, onPageChange = () => {}) => (
  <PagerView pageIndex={pageIndex} onPageChange={onPageChange}>
    <Text>First</Text>
    <Text>Second</Text>
  </PagerView>
);

it('starts on pageIndex', () => {
  render(createPager(1));

  expect(screen.getByText('Second')).toBeVisible();
});

it('scrolls when pageIndex changes', () => {
  render(createPager(0));

  screen.rerender(createPager(1));

  expect(screen.getByText('Second')).toBeVisible();
});

it('reports only the page that the user swipes to', () => {
  const onPageChange = jest.fn();
  render(createPager(0, onPageChange));

  act(() => pager.swipeToPage(1));

  expect(onPageChange.mock.calls).toEqual([[1]]);
});

it('does not scroll again when pageIndex follows a swipe', () => {
  render(createPager(0));
  act(() => pager.swipeToPage(1));

  screen.rerender(createPager(1));

  expect(pager.requestedPageIndexes).toEqual([]);
});
