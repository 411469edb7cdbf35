import { useState } from 'react';

import { ListRow } from '../../components/ui/ListRow';
import { OptionSheet, type OptionSheetProps } from '../../components/ui/OptionSheet';
import type { IconName } from '../../models/icons';

interface OptionRowProps<Option> extends Omit<OptionSheetProps<Option>, 'onClose'> {
  icon: IconName;
  selectedOption: Option;
}

export function OptionRow<Option extends string>({ icon, ...sheetProps }: OptionRowProps<Option>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        iconColor="blue"
        title={sheetProps.title}
        value={sheetProps.formatOption(sheetProps.selectedOption)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
