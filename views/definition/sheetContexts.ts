import {createContext, createRef} from 'react';
import type {ScrollView} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';

/** The gesture that drags the sheet. The visible page attaches it to its header. */
export const SheetDragContext = createContext(Gesture.Pan());

/** The scroll view of the visible page. */
export const SheetScrollContext = createContext(createRef<ScrollView>());
