import {useRef, type FC} from 'react';
import {useIntl} from 'react-intl';
import {IconButton} from '../../components/controls/IconButton';
import {useAppDispatch} from '../../store/hooks';
import {exportVocabulary} from '../../store/thunks/vocabulary';
import {messages} from './messages';

export const ExportButton: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const isExportingRef = useRef(false);

  const startExport = async () => {
    if (!isExportingRef.current) {
      isExportingRef.current = true;
      await dispatch(exportVocabulary());
      isExportingRef.current = false;
    }
  };

  return (
    <IconButton
      label={formatMessage(messages.export)}
      glyph="share-alt"
      color="accent"
      background="surface"
      onPress={startExport}
    />
  );
};
