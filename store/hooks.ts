import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import type {Services} from '../services/Services';
import type {RootState} from './rootState';

type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Like `useAppSelector`, but keeps its last value and causes no render while paused. */
export const usePausableSelector = <Value>(
  selectValue: (state: RootState) => Value,
  {isPaused}: {isPaused: boolean},
): Value =>
  useAppSelector(
    selectValue,
    (previous, next) => isPaused || previous === next,
  );
