import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, StyleSheet, View} from 'react-native';
import {SearchField} from '../../components/controls/SearchField';
import {TextButton} from '../../components/controls/TextButton';
import {MessagePanel} from '../../components/layout/MessagePanel';
import {Screen} from '../../components/layout/Screen';
import {commonMessages} from '../../components/messages';
import {SCREEN_MARGIN} from '../../helpers/layout';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectSearchQuery,
  selectSearchRequestCount,
  setSearchQuery,
} from '../../store/search';
import {closeModal} from '../../store/thunks/navigation';
import {openSheet} from '../../store/thunks/sheet';
import {messages} from './messages';
import {normalizeQuery} from './normalizeQuery';
import {SearchResults} from './SearchResults';

export const Search: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {dictionary} = useServices();
  const query = useAppSelector(selectSearchQuery);
  const requestCount = useAppSelector(selectSearchRequestCount);
  const word = normalizeQuery(query, dictionary);

  const submitQuery = () => {
    if (word !== '') {
      dispatch(openSheet(word, 'search'));
    }
  };

  const closeSearch = () => {
    Keyboard.dismiss();
    dispatch(closeModal('Search'));
  };

  return (
    <Screen>
      <View style={styles.toolbar}>
        <SearchField
          // Remounting focuses the field when "Edit the word" returns to an open search.
          key={requestCount}
          autoFocus
          label={formatMessage(messages.fieldLabel)}
          placeholder={formatMessage(messages.placeholder)}
          value={query}
          onChangeText={text => dispatch(setSearchQuery(text))}
          onSubmitEditing={submitQuery}
        />
        <TextButton
          label={formatMessage(commonMessages.cancel)}
          onPress={closeSearch}
        />
      </View>
      {word === '' ? (
        <MessagePanel
          isCompact
          glyph="read"
          title={formatMessage(messages.emptyTitle)}
          description={formatMessage(messages.emptyDescription)}
        />
      ) : (
        <SearchResults query={word} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 14,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
