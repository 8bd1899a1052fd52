import type {FC, PropsWithChildren} from 'react';
import type {ModalName} from '../../services/Navigator';
import {useAppDispatch} from '../../store/hooks';
import {closeModal} from '../../store/thunks/navigation';
import {CloseButton} from '../controls/CloseButton';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';

interface Props extends PropsWithChildren {
  name: ModalName;
  title: string;
}

export const ModalScreen: FC<Props> = ({name, title, children}) => {
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <ScreenHeader title={title}>
        <CloseButton onPress={() => dispatch(closeModal(name))} />
      </ScreenHeader>
      {children}
    </Screen>
  );
};
