import {useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  NumberedSense,
  SENSE_INDENT,
} from '../../components/words/NumberedSense';
import {PartOfSpeechTag} from '../../components/words/PartOfSpeechTag';
import type {Sense} from '../../dictionary/types';
import {groupSenses} from '../../helpers/groupSenses';
import {ShowMoreButton} from './ShowMoreButton';

const COLLAPSED_SENSE_COUNT = 3;

interface Props {
  senses: Sense[];
}

const SenseGroup: FC<Props> = ({senses}) => {
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_SENSE_COUNT);
  return (
    <View style={styles.group}>
      <PartOfSpeechTag sense={senses[0]} />
      {senses.slice(0, visibleCount).map((sense, index) => (
        <NumberedSense key={index} sense={sense} senseNumber={index + 1} />
      ))}
      <ShowMoreButton
        hiddenCount={senses.length - visibleCount}
        style={styles.showMore}
        onPress={() => setVisibleCount(senses.length)}
      />
    </View>
  );
};

export const SenseGroups: FC<Props> = ({senses}) =>
  groupSenses(senses).map((group, index) => (
    <SenseGroup key={index} senses={group} />
  ));

const styles = StyleSheet.create({
  group: {alignItems: 'flex-start', gap: 10},
  showMore: {marginLeft: SENSE_INDENT, marginTop: -10, marginBottom: -8},
});
