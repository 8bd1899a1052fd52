import type {FC} from 'react';
import {
  OPTION_VALUES,
  setQueryParameter,
  useOption,
  type OptionName,
  type OptionValue,
} from '../previewOptions';

const VALUE_LABELS: Partial<Record<OptionValue<OptionName>, string>> = {
  fox: 'The quick brown fox',
  picture: 'your own picture',
  requestable: 'not asked yet',
  ios: 'iOS',
  android: 'Android (no blur)',
  'failing-read': 'failing to read',
  'failing-write': 'failing to write',
};

interface OptionSelectProps {
  name: OptionName;
  label: string;
  onChange?(): void;
}

export const OptionSelect: FC<OptionSelectProps> = ({
  name,
  label,
  onChange,
}) => {
  const selectedValue = useOption(name);
  return (
    <label>
      {label}
      <select
        name={name}
        value={selectedValue}
        onChange={event => {
          setQueryParameter(name, event.target.value);
          onChange?.();
        }}>
        {OPTION_VALUES[name].map(value => (
          <option key={value} value={value}>
            {VALUE_LABELS[value] ?? value}
          </option>
        ))}
      </select>
    </label>
  );
};
