interface PanelSwitchProps {
  label: string;
  isInitiallyOn?: boolean;
  onChange: (isOn: boolean) => void;
}

export function PanelSwitch({ label, isInitiallyOn, onChange }: PanelSwitchProps) {
  return (
    <label>
      <input
        type="checkbox"
        role="switch"
        defaultChecked={isInitiallyOn}
        onChange={(event) => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
