import type {FC} from 'react';
import {Text} from 'react-native';
import {useColorTokens} from '../../helpers/theme';
import type {TextSpan} from '../../recognition/types';
import {ThemedText} from '../ThemedText';

interface Props {
  text: string;
  span: TextSpan | null;
  isCentered?: boolean;
}

export const HighlightedText: FC<Props> = ({text, span, isCentered}) => {
  const {textHighlight} = useColorTokens();
  return (
    <ThemedText variant="example" isCentered={isCentered}>
      {span === null ? (
        text
      ) : (
        <>
          {text.slice(0, span.start)}
          <Text style={{backgroundColor: textHighlight}}>
            {text.slice(span.start, span.end)}
          </Text>
          {text.slice(span.end)}
        </>
      )}
    </ThemedText>
  );
};
