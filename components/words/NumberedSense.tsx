import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Sense} from '../../dictionary/types';
import {ThemedText} from '../ThemedText';
import {Example} from './Example';
import {SenseDefinition} from './SenseDefinition';

export const SENSE_INDENT = 26;

const MAX_EXAMPLE_COUNT = 2;

interface Props {
  sense: Sense;
  senseNumber: number;
}

export const NumberedSense: FC<Props> = ({sense, senseNumber}) => (
  <View accessible style={styles.sense}>
    <ThemedText
      variant="smallButton"
      color="textSecondary"
      style={styles.senseNumber}>
      {senseNumber}
    </ThemedText>
    <View style={styles.texts}>
      <SenseDefinition sense={sense} />
      {sense.examples.slice(0, MAX_EXAMPLE_COUNT).map((example, index) => (
        <Example key={index} text={example} />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  sense: {alignSelf: 'stretch', flexDirection: 'row', alignItems: 'baseline'},
  senseNumber: {minWidth: SENSE_INDENT, paddingRight: 6},
  texts: {flex: 1, gap: 1},
});
