import type {FC, PropsWithChildren} from 'react';
import {ThemedText} from '../../components/ThemedText';
import {MAX_COMPACT_FONT_SCALE} from '../../helpers/typography';

export const PageSubtitle: FC<PropsWithChildren> = ({children}) => (
  <ThemedText
    variant="body"
    color="textSecondary"
    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
    {children}
  </ThemedText>
);
