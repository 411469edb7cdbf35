import type { NetworkMonitor } from '../../src/services/AppServices';
import { Emitter } from './Emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly changes = new Emitter<boolean>();
  private isAirplaneModeOn = false;

  addChangeListener = this.changes.addListener;

  async isOffline(): Promise<boolean> {
    return this.isAirplaneModeOn;
  }

  setAirplaneMode(isOn: boolean): void {
    this.isAirplaneModeOn = isOn;
    this.changes.emitValue(isOn);
  }
}
