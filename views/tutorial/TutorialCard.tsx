import type {FC} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {ThemedText} from '../../components/ThemedText';
import {RADII} from '../../helpers/layout';
import type {Size} from '../../recognition/types';

const SIDE_MARGIN = 20;
const MAX_DEMO_HEIGHT_FRACTION = 0.5;
// The combined height of the skip button, the title, the description and the footer.
const RESERVED_HEIGHT = 310;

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
  const {top, bottom} = useSafeAreaInsets();
  const size = {
    width: width - 2 * SIDE_MARGIN,
    height: Math.min(
      height * MAX_DEMO_HEIGHT_FRACTION,
      height - top - bottom - RESERVED_HEIGHT,
    ),
  };
  return (
    <View aria-hidden={!isCurrent} style={styles.page}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.card}>
        <View style={[styles.demo, size]}>
          <Demo size={size} />
        </View>
        <View style={styles.spacer} />
        <ThemedText role="heading" variant="title" isCentered>
          {title}
        </ThemedText>
        <ThemedText variant="body" color="textSecondary" isCentered>
          {description}
        </ThemedText>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
  card: {flexGrow: 1, gap: 6, paddingHorizontal: SIDE_MARGIN},
  demo: {overflow: 'hidden', borderRadius: RADII.sheet},
  spacer: {flexGrow: 1, maxHeight: 22},
});
