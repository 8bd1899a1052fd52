import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {SettingsRow} from '../../components/lists/SettingsRow';
import {ThemedText} from '../../components/ThemedText';

interface Props {
  notice: {name: string; license: string; text: string};
  isExpanded: boolean;
  onPress(): void;
}

/** License files are wrapped for 80 columns, which is wider than a phone. */
const unwrapParagraphs = (text: string) =>
  text
    .split(/\n[\s=-]*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

export const LicenseRow: FC<Props> = ({notice, isExpanded, onPress}) => (
  <>
    <SettingsRow
      label={notice.name}
      description={notice.license}
      aria-expanded={isExpanded}
      onPress={onPress}>
      <Icon
        glyph={isExpanded ? 'up' : 'down'}
        size={16}
        color="textSecondary"
      />
    </SettingsRow>
    {isExpanded && (
      <ThemedText variant="caption" color="textSecondary" style={styles.text}>
        {unwrapParagraphs(notice.text.trim())}
      </ThemedText>
    )}
  </>
);

const styles = StyleSheet.create({
  text: {paddingHorizontal: 18, paddingBottom: 16},
});
