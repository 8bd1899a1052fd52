import {createContext, useContext} from 'react';
import type {ViewName} from '../services/Navigator';
import {selectIsForeground} from '../store/device';
import {useAppSelector, usePausableSelector} from '../store/hooks';
import {selectTopOpaqueView, selectTopView} from '../store/navigation';
import type {RootState} from '../store/rootState';

export const ViewNameContext = createContext<ViewName | null>(null);

export const useIsTopView = (): boolean => {
  const viewName = useContext(ViewNameContext);
  return useAppSelector(state => selectTopView(state) === viewName);
};

/** A view stays visible behind the definition sheet. */
export const useIsViewVisible = (): boolean => {
  const viewName = useContext(ViewNameContext);
  return useAppSelector(
    state =>
      selectIsForeground(state) && selectTopOpaqueView(state) === viewName,
  );
};

/** Keeps a hidden tab from rendering its list on every lookup. */
export const useVisibleSelector = <Value>(
  selectValue: (state: RootState) => Value,
): Value => usePausableSelector(selectValue, {isPaused: !useIsViewVisible()});
