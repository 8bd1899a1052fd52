import {
  IconFill,
  IconOutline,
  type FillGlyphMapType,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import type {FC} from 'react';
import type {ColorName} from '../helpers/colors';
import {useColorTokens} from '../helpers/theme';

export type IconGlyph = OutlineGlyphMapType | {filled: FillGlyphMapType};

interface Props {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
}

export const Icon: FC<Props> = ({glyph, size = 22, color = 'text'}) => {
  const colors = useColorTokens();
  const iconProps = {
    size,
    color: colors[color],
    allowFontScaling: false,
    'aria-hidden': true,
  };
  return typeof glyph === 'string' ? (
    <IconOutline name={glyph} {...iconProps} />
  ) : (
    <IconFill name={glyph.filled} {...iconProps} />
  );
};
