import type {ChangeEvent, FC} from 'react';
import {useEventLog} from '../eventLog';
import {relaunchApp, relaunchWithAction} from '../previewActions';
import {setQueryParameter} from '../previewOptions';
import {billingProvider} from '../services/fakeProviders';
import {OptionSelect} from './OptionSelect';

// The app checks the permission and the voice on foreground, which react-native-web derives from this event.
const simulateForeground = () =>
  document.dispatchEvent(new Event('visibilitychange'));

const selectPicture = (event: ChangeEvent<HTMLInputElement>) => {
  const file = event.target.files?.[0];
  if (file !== undefined) {
    setQueryParameter('picture', URL.createObjectURL(file));
    setQueryParameter('scene', 'picture');
  }
  // Otherwise, choosing the same file again would fire no change event.
  event.target.value = '';
};

export const ControlPanel: FC = () => {
  const messages = useEventLog();
  return (
    <>
      <h2>In front of the camera</h2>
      <OptionSelect name="scene" label="Scene" />
      <label>
        Your own picture
        <input type="file" accept="image/*" onChange={selectPicture} />
      </label>

      <h2>Phone</h2>
      <OptionSelect
        name="permission"
        label="Permission"
        onChange={simulateForeground}
      />
      <OptionSelect name="camera" label="Camera" />
      <OptionSelect name="torch" label="Flashlight" />
      <OptionSelect name="recognition" label="Recognition" />
      <OptionSelect name="voice" label="Voice" onChange={simulateForeground} />
      <OptionSelect name="blur" label="Blur" onChange={relaunchApp} />
      <OptionSelect name="storage" label="Storage" />

      <h2>Ads and purchases</h2>
      <OptionSelect name="ad" label="Ad mode" />
      <OptionSelect name="billing" label="Billing result" />
      <div className="buttons">
        <button onClick={() => billingProvider.approvePendingPurchase()}>
          Approve pending
        </button>
        <button onClick={() => billingProvider.refundPurchase()}>Refund</button>
      </div>

      <h2>App data</h2>
      <div className="buttons">
        <button onClick={() => relaunchWithAction('load-sample-data')}>
          Load sample data
        </button>
        <button onClick={() => relaunchWithAction('make-ad-due')}>
          Make an ad due
        </button>
        <button onClick={() => relaunchWithAction('reset-data')}>
          Reset app data
        </button>
        <button onClick={relaunchApp}>Relaunch</button>
      </div>

      <h2>Speech and haptics</h2>
      <div role="log">{messages.join('\n') || 'Nothing yet.'}</div>
    </>
  );
};
