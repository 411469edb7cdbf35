import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen reads this file alone, so its types cannot be imported from src/services.

type Row = {
  buttonId: string;
  label: string;
  iconCodePoint: number;
  statusText: string;
  statusColor: string;
  confirmMessage: string | null;
};

type OverflowRow = { title: string; text: string; iconCodePoint: number };

type Snapshot = {
  title: string;
  rows: Row[];
  overflowRow: OverflowRow | null;
  emptyMessage: string;
  sendLabel: string;
  cancelLabel: string;
};

type PressEvent = { buttonId: string; isConfirmed: boolean };

export interface Spec extends TurboModule {
  setSnapshot(snapshot: Snapshot): void;
  /** The module emits no event before the first call of this method. */
  getRowLimit(): number | null;
  readonly onConnectionChange: CodegenTypes.EventEmitter<void>;
  readonly onPress: CodegenTypes.EventEmitter<PressEvent>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('HooktileCarDisplay');
