import { useState } from 'react';

import { DEFAULT_ICON_KEY } from '../../src/models/ActionButton';
import { getIconCodePoint } from '../../src/models/icons';
import type { CarPressEvent, CarRow, CarSnapshot } from '../../src/services/CarDisplay';

interface CarScreenProps {
  snapshot: CarSnapshot;
  onPress: (event: CarPressEvent) => void;
}

function Glyph({ codePoint }: { codePoint: number }) {
  return <i aria-hidden>{String.fromCodePoint(codePoint)}</i>;
}

/** Draws a snapshot as the Kotlin screens do: a list, and a confirm screen above it. */
export function CarScreen({ snapshot, onPress }: CarScreenProps) {
  const [unconfirmedRow, setUnconfirmedRow] = useState<CarRow | null>(null);
  const { title, rows, overflowRow, emptyMessage, sendLabel, cancelLabel } = snapshot;

  function pressRow(row: CarRow) {
    if (row.confirmMessage === null) {
      onPress({ buttonId: row.buttonId, isConfirmed: false });
    } else {
      setUnconfirmedRow(row);
    }
  }

  function confirmRow({ buttonId, confirmMessage }: CarRow) {
    setUnconfirmedRow(null);
    // After an edit on the phone, the question on screen may name another button.
    if (rows.some((row) => row.buttonId === buttonId && row.confirmMessage === confirmMessage)) {
      onPress({ buttonId, isConfirmed: true });
    }
  }

  if (unconfirmedRow) {
    return (
      <div className="car-confirm">
        <Glyph codePoint={unconfirmedRow.iconCodePoint} />
        <p>{unconfirmedRow.confirmMessage}</p>
        <div>
          <button className="pill primary" onClick={() => confirmRow(unconfirmedRow)}>
            {sendLabel}
          </button>
          <button className="pill" onClick={() => setUnconfirmedRow(null)}>
            {cancelLabel}
          </button>
        </div>
      </div>
    );
  }

  return (
    <>
      <h3 className="car-row">
        <Glyph codePoint={getIconCodePoint(DEFAULT_ICON_KEY)} />
        {title}
      </h3>
      {rows.length === 0 && <p className="car-message">{emptyMessage}</p>}
      {rows.map((row) => (
        <button key={row.buttonId} className="car-row" onClick={() => pressRow(row)}>
          <Glyph codePoint={row.iconCodePoint} />
          <span>
            {row.label} <small className={row.statusColor}>{row.statusText}</small>
          </span>
        </button>
      ))}
      {overflowRow && (
        <div className="car-row">
          <Glyph codePoint={overflowRow.iconCodePoint} />
          <span>
            {overflowRow.title} <small>{overflowRow.text}</small>
          </span>
        </div>
      )}
    </>
  );
}
