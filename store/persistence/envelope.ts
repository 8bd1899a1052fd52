import {isObject} from './typeGuards';

const FORMAT_VERSION = 1;

export const serializeEnvelope = (state: object): string =>
  JSON.stringify({version: FORMAT_VERSION, state});

/** Returns the stored state, or an empty object when `text` is not a known format. */
export const parseEnvelope = (text: string): Record<string, unknown> => {
  let envelope: unknown;
  try {
    envelope = JSON.parse(text);
  } catch {
    return {};
  }
  return isObject(envelope) &&
    envelope.version === FORMAT_VERSION &&
    isObject(envelope.state)
    ? envelope.state
    : {};
};
