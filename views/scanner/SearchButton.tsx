import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CameraButton} from '../../components/camera/CameraButton';
import {Icon} from '../../components/Icon';
import {SCREEN_MARGIN} from '../../helpers/layout';
import {useAppDispatch} from '../../store/hooks';
import {openSearch} from '../../store/thunks/navigation';
import {messages} from './messages';

export const SearchButton: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.container, {top}]}>
      <CameraButton
        label={formatMessage(messages.search)}
        onPress={() => dispatch(openSearch())}>
        <Icon glyph="search" size={24} />
      </CameraButton>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {position: 'absolute', right: SCREEN_MARGIN, marginTop: 10},
});
