import type {FC} from 'react';
import {Icon, type IconGlyph} from '../../components/Icon';
import {SettingsRow} from '../../components/lists/SettingsRow';
import type {ModalName} from '../../services/Navigator';
import {useAppDispatch} from '../../store/hooks';
import {openModal} from '../../store/thunks/navigation';

interface Props {
  label: string;
  glyph: IconGlyph;
  modalName: ModalName;
}

export const LinkRow: FC<Props> = ({label, glyph, modalName}) => {
  const dispatch = useAppDispatch();
  return (
    <SettingsRow
      glyph={glyph}
      label={label}
      onPress={() => dispatch(openModal(modalName))}>
      <Icon glyph="right" size={16} color="textSecondary" />
    </SettingsRow>
  );
};
