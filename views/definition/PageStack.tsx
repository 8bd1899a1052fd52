import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import type {SheetPage} from '../../store/sheet';
import {LookupPage} from './LookupPage';

interface Props {
  pages: SheetPage[];
}

/** Earlier pages stay mounted, so going back restores their scroll position and expanded senses. */
export const PageStack: FC<Props> = ({pages}) => {
  useAnnouncement(pages.at(-1)?.word ?? '');
  return pages.map((page, index) => {
    const isHidden = index < pages.length - 1;
    return (
      <View
        key={index}
        aria-hidden={isHidden}
        collapsable={false}
        style={isHidden ? styles.hiddenPage : styles.visiblePage}>
        <LookupPage {...page} />
      </View>
    );
  });
};

const styles = StyleSheet.create({
  visiblePage: {flexShrink: 1},
  // `display: 'none'` would discard the native views, and their scroll position with them.
  hiddenPage: {...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none'},
});
