import { useController } from 'react-hook-form';

import { SwitchRow } from '../../../components/ui/SwitchRow';
import type { IconName } from '../../../models/icons';
import { useDraftForm } from '../EditorContext';

interface DraftSwitchProps {
  name: 'showInCar' | 'confirmBeforeSend' | 'followRedirects';
  icon: IconName;
  title: string;
}

export function DraftSwitch({ name, icon, title }: DraftSwitchProps) {
  const { control } = useDraftForm();
  const { field } = useController({ control, name });
  return <SwitchRow icon={icon} title={title} isOn={field.value} onChange={field.onChange} />;
}
