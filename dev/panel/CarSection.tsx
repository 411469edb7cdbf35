import { useState, useSyncExternalStore } from 'react';

import { DEFAULT_ROW_LIMIT, type FakeCarDisplay } from '../standIns/FakeCarDisplay';
import { CarScreen } from './CarScreen';
import { PanelSwitch } from './PanelSwitch';

const MIN_ROW_LIMIT = 2;

export function CarSection({ carDisplay }: { carDisplay: FakeCarDisplay }) {
  const snapshot = useSyncExternalStore(carDisplay.addSnapshotListener, () =>
    carDisplay.getSnapshot(),
  );
  const [rowLimit, setRowLimit] = useState(DEFAULT_ROW_LIMIT);
  const [isConnected, setIsConnected] = useState(true);

  function changeConnection(newIsConnected: boolean, newRowLimit: number) {
    setIsConnected(newIsConnected);
    setRowLimit(newRowLimit);
    carDisplay.setConnection(newIsConnected ? newRowLimit : null);
  }

  return (
    <section className="card">
      <header>
        <h2>Android Auto</h2>
        <PanelSwitch
          label="Car connected"
          isInitiallyOn
          onChange={(isOn) => changeConnection(isOn, rowLimit)}
        />
        <label>
          Row limit
          <input
            type="number"
            min={MIN_ROW_LIMIT}
            defaultValue={DEFAULT_ROW_LIMIT}
            onChange={({ target }) =>
              target.valueAsNumber >= MIN_ROW_LIMIT &&
              changeConnection(isConnected, Math.floor(target.valueAsNumber))
            }
          />
        </label>
      </header>
      <section className="car" aria-label="Car display">
        {snapshot ? (
          <CarScreen snapshot={snapshot} onPress={(event) => carDisplay.pressRow(event)} />
        ) : (
          <p className="car-message">{isConnected ? 'Loading…' : 'No car connected'}</p>
        )}
      </section>
    </section>
  );
}
