import type {FC} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {ThemedText} from '../../components/ThemedText';
import {RADII} from '../../helpers/layout';
import type {Size} from '../../recognition/types';

const SIDE_MARGIN = 20;
const DEMO_HEIGHT_FRACTION = 0.46;

export interface DemoProps {
  size: Size;
}

interface Props {
  title: string;
  description: string;
  Demo: FC<DemoProps>;
  isCurrent: boolean;
}

export const TutorialCard: FC<Props> = ({
  title,
  description,
  Demo,
  isCurrent,
}) => {
  const {width, height} = useSafeAreaFrame();
  const size = {
    width: width - 2 * SIDE_MARGIN,
    height: height * DEMO_HEIGHT_FRACTION,
  };
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.card}>
      <View style={[styles.demo, size]}>
        <Demo size={size} />
      </View>
      <View style={styles.spacer} />
      <ThemedText role="heading" variant="title" isCentered>
        {title}
      </ThemedText>
      <ThemedText variant="definition" color="textSecondary" isCentered>
        {description}
      </ThemedText>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 4, paddingHorizontal: SIDE_MARGIN},
  demo: {overflow: 'hidden', borderRadius: RADII.sheet},
  spacer: {flexGrow: 1, maxHeight: 30},
});
