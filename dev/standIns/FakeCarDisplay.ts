import type { CarDisplay, CarPressEvent, CarSnapshot } from '../../src/services/CarDisplay';
import { Emitter } from './Emitter';

export const DEFAULT_ROW_LIMIT = 6;

/** Stands in for the head unit. The preview's panel draws its snapshot, and tests read it. */
export class FakeCarDisplay implements CarDisplay {
  private readonly connectionChanges = new Emitter();
  private readonly presses = new Emitter<CarPressEvent>();
  private readonly snapshotChanges = new Emitter();
  private rowLimit: number | null = DEFAULT_ROW_LIMIT;
  private snapshot: CarSnapshot | null = null;

  addConnectionListener = this.connectionChanges.addListener;
  addPressListener = this.presses.addListener;
  addSnapshotListener = this.snapshotChanges.addListener;

  getRowLimit(): number | null {
    return this.rowLimit;
  }

  getSnapshot(): CarSnapshot | null {
    return this.snapshot;
  }

  setSnapshot(snapshot: CarSnapshot | null): void {
    this.snapshot = snapshot;
    this.snapshotChanges.emitValue();
  }

  /** Connects a car with `rowLimit`, or disconnects it if that is null. */
  setConnection(rowLimit: number | null): void {
    this.rowLimit = rowLimit;
    this.setSnapshot(null);
    this.connectionChanges.emitValue();
  }

  pressRow(event: CarPressEvent): void {
    this.presses.emitValue(event);
  }
}
