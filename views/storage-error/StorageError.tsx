import {useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/controls/Button';
import {MessagePanel} from '../../components/layout/MessagePanel';
import {Screen} from '../../components/layout/Screen';
import {commonMessages} from '../../components/messages';
import {messages} from './messages';

interface Props {
  onRetry(): Promise<void>;
}

export const StorageError: FC<Props> = ({onRetry}) => {
  const {formatMessage} = useIntl();
  const [isRetrying, setIsRetrying] = useState(false);

  const retryLaunch = async () => {
    setIsRetrying(true);
    await onRetry();
    setIsRetrying(false);
  };

  return (
    <Screen>
      <MessagePanel
        glyph="warning"
        title={formatMessage(messages.title)}
        description={formatMessage(messages.description)}>
        <Button
          label={formatMessage(commonMessages.tryAgain)}
          isDisabled={isRetrying}
          onPress={retryLaunch}
        />
      </MessagePanel>
    </Screen>
  );
};
