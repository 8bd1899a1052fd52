import {writeSampleData} from '../sampleData';
import {makeAdDue, resetAppData, skipTutorial} from '../storedData';
import {getQuery, replaceQuery, setQueryParameter} from './previewOptions';
import {billingProvider} from './services/fakeProviders';
import {browserStorage} from './services/storage';

const ACTIONS = {
  'reset-data': () => resetAppData(browserStorage),
  'load-sample-data': () => writeSampleData(browserStorage, new Date()),
  'skip-tutorial': () => skipTutorial(browserStorage),
  'make-ad-due': () => makeAdDue(browserStorage),
  'approve-purchase': () => billingProvider.approvePendingPurchase(),
  'refund-purchase': () => billingProvider.refundPurchase(),
};

type ActionName = keyof typeof ACTIONS;

const isActionName = (name: string): name is ActionName => name in ACTIONS;

/** Runs each `action` query parameter in order, and removes it so that a reload does not repeat it. */
export const runQueryActions = async () => {
  const query = getQuery();
  for (const name of query.getAll('action')) {
    if (!isActionName(name)) {
      throw new Error(
        `Query action is "${name}"; expected one of ${Object.keys(ACTIONS).join(', ')}`,
      );
    }
    await ACTIONS[name]();
  }
  query.delete('action');
  replaceQuery(query);
};

export const relaunchApp = () => parent.location.reload();

/** The app reads storage only at launch, and would overwrite a change made while it runs. */
export const relaunchWithAction = (name: ActionName) => {
  setQueryParameter('action', name);
  relaunchApp();
};
