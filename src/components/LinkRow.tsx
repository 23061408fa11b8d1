import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

interface LinkRowProps extends Omit<ListRowProps, 'trailing'> {
  icon?: IconName;
}

/** A row that opens another screen or a sheet. */
export function LinkRow({ icon, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <ListRow
      leading={icon && <IconTile icon={icon} />}
      trailing={<Icon name="chevron-forward" size={18} color="muted" />}
      {...rowProps}
    />
  );
}
