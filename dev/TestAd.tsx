import type {FC} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';

interface TestAdProps {
  onClose(): void;
}

// The ad renders without a SafeAreaProvider; this exceeds the tallest status bar (62 pt).
const VERTICAL_PADDING = 68;

export const TestAd: FC<TestAdProps> = ({onClose}) => (
  <View style={styles.screen}>
    <View style={styles.header}>
      <Text style={styles.badge}>Test ad</Text>
      <Pressable
        role="button"
        onPress={onClose}
        style={({pressed}) => [styles.closeButton, pressed && styles.pressed]}>
        <Text style={styles.closeLabel}>Close ad</Text>
      </Pressable>
    </View>
    <View style={styles.content}>
      <View style={styles.moon}>
        <View style={styles.moonShadow} />
      </View>
      <Text role="heading" style={styles.headline}>
        One more chapter
      </Text>
      <Text style={styles.body}>
        Late Page tea. Chamomile and honey, for reading past bedtime.
      </Text>
    </View>
    <Text style={styles.footnote}>
      A made-up product, shown only in development builds.
    </Text>
  </View>
);

const BACKGROUND_COLOR = '#1E2150';
const ACCENT_COLOR = '#FFD9A0';
const SECONDARY_TEXT_COLOR = '#C5C8EE';

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    paddingVertical: VERTICAL_PADDING,
    paddingHorizontal: 20,
    backgroundColor: BACKGROUND_COLOR,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  badge: {fontFamily: 'Inter-SemiBold', fontSize: 14, color: ACCENT_COLOR},
  closeButton: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 18,
    borderRadius: 22,
    backgroundColor: 'white',
  },
  pressed: {opacity: 0.7},
  closeLabel: {
    fontFamily: 'Inter-SemiBold',
    fontSize: 16,
    color: BACKGROUND_COLOR,
  },
  content: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 14},
  moon: {
    width: 132,
    height: 132,
    marginBottom: 14,
    borderRadius: 66,
    backgroundColor: ACCENT_COLOR,
  },
  moonShadow: {
    top: -12,
    left: 38,
    width: 112,
    height: 112,
    borderRadius: 56,
    backgroundColor: BACKGROUND_COLOR,
  },
  headline: {
    fontFamily: 'Literata-SemiBold',
    fontSize: 32,
    textAlign: 'center',
    color: 'white',
  },
  body: {
    maxWidth: 300,
    fontFamily: 'Inter-Regular',
    fontSize: 17,
    lineHeight: 25,
    textAlign: 'center',
    color: SECONDARY_TEXT_COLOR,
  },
  footnote: {
    fontFamily: 'Inter-Regular',
    fontSize: 13,
    textAlign: 'center',
    color: SECONDARY_TEXT_COLOR,
  },
});
