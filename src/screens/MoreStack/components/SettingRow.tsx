import { useState, type ReactElement } from 'react';
import { Icon, type IconName } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import type { Option } from '../../../components/common/option';
import { OptionSheet } from '../../../components/common/OptionSheet';
import type { Settings } from '../../../shared/domain/settings';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { updateSettings } from '../../../shared/redux/settingsSlice';

interface SettingRowProps<Name extends keyof Settings> {
  name: Name;
  icon: IconName;
  label: string;
  options: Option<Settings[Name]>[];
}

export function SettingRow<Name extends keyof Settings>({
  name,
  icon,
  label,
  options,
}: SettingRowProps<Name>): ReactElement {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.settings[name]);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<Icon name={icon} size={22} />}
        title={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={newValue => dispatch(updateSettings({ [name]: newValue }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
