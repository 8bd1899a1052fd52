import type {MessageDescriptor} from 'react-intl';

/** Gives each ICU message the id "scope.key". */
export const defineScopedMessages = <Key extends string>(
  scope: string,
  texts: Record<Key, string>,
) =>
  Object.fromEntries(
    Object.entries<string>(texts).map(([key, defaultMessage]) => [
      key,
      {id: `${scope}.${key}`, defaultMessage},
    ]),
  ) as Record<Key, MessageDescriptor>;
