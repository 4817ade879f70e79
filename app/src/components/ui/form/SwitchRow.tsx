import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useTheme } from '../../../constants/theme';
import { ListRow, type ListRowProps } from '../layout/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB = { thumbColor: 'white', ...(Platform.OS === 'web' && { activeThumbColor: 'white' }) };

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      right={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.quiet, true: colors.primary }}
          {...THUMB}
        />
      }
    />
  );
}
