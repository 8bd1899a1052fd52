import type {FC} from 'react';
import {useIntl} from 'react-intl';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {IconButton} from '../controls/IconButton';
import {messages} from './messages';

interface Props {
  word: string;
  isStarred: boolean;
  isProminent?: boolean;
  onPress(): void;
}

export const StarButton: FC<Props> = ({
  word,
  isStarred,
  isProminent,
  onPress,
}) => {
  const {formatMessage} = useIntl();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  const handlePress = () => {
    if (!isStarred) {
      scale.set(withSequence(withTiming(1.25, {duration: 90}), withSpring(1)));
    }
    onPress();
  };

  return (
    <Animated.View style={scaleStyle}>
      <IconButton
        label={formatMessage(isStarred ? messages.unstar : messages.star, {
          word,
        })}
        aria-selected={isStarred}
        glyph={isStarred ? {filled: 'star'} : 'star'}
        color={isStarred ? 'star' : 'textSecondary'}
        background={isProminent ? 'surface' : undefined}
        onPress={handlePress}
      />
    </Animated.View>
  );
};
