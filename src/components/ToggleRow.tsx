import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const trackClasses = isOn ? 'items-end bg-primary' : 'items-start bg-border';
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View className={`h-7 w-12 justify-center rounded-full px-[3px] ${trackClasses}`}>
          <View
            className={`h-[22px] w-[22px] rounded-full ${isOn ? 'bg-on-primary' : 'bg-muted'}`}
          />
        </View>
      }
      {...rowProps}
    />
  );
}
