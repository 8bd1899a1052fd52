import {createContext, createRef} from 'react';
import type {ScrollView} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';

/** Creates a gesture that drags the sheet. Each page attaches its own to its header. */
export const SheetDragContext = createContext(() => Gesture.Pan());

/** The scroll view of the enclosing page. */
export const SheetScrollContext = createContext(createRef<ScrollView>());
