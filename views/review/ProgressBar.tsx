import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import UiProgressBar from 'react-native-ui-lib/progressBar';
import {useColorTokens} from '../../helpers/theme';

interface Props {
  fraction: number;
}

/** Decorative: ui-lib ignores a custom label, so the caller shows the progress as text too. */
export const ProgressBar: FC<Props> = ({fraction}) => {
  const colors = useColorTokens();
  return (
    <View aria-hidden style={styles.container}>
      <UiProgressBar
        progress={fraction * 100}
        progressColor={colors.accent}
        style={[styles.track, {backgroundColor: colors.separator}]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  track: {height: 6},
});
