import { useEffect, useState } from 'react';

import { createActionButton } from '../../src/models/createActionButton';
import { importButtons } from '../../src/store/backupThunks';

import type { AppStore } from '../../src/store/createAppStore';
import { createSampleFields, type StubUrls } from '../sampleButtons';
import { STUB_URLS_PATH } from '../server/previewProtocol';
import type { FakeCarDisplay } from '../standIns/FakeCarDisplay';
import type { FakeNetworkMonitor } from '../standIns/FakeNetworkMonitor';
import { CarSection } from './CarSection';
import { PanelSwitch } from './PanelSwitch';
import { RequestLog } from './RequestLog';

interface PreviewPanelProps {
  store: AppStore;
  networkMonitor: FakeNetworkMonitor;
  carDisplay: FakeCarDisplay;
}

export function PreviewPanel({ store, networkMonitor, carDisplay }: PreviewPanelProps) {
  const [stubUrls, setStubUrls] = useState<StubUrls | null>(null);

  useEffect(() => {
    void fetch(STUB_URLS_PATH)
      .then((response) => response.json())
      .then(setStubUrls);
  }, []);

  function loadSampleButtons(urls: StubUrls) {
    void store.dispatch(importButtons(createSampleFields(urls).map(createActionButton), 'add'));
  }

  return (
    <>
      <section className="card">
        <header>
          <h1>Hooktile preview</h1>
          <PanelSwitch
            label="Airplane mode"
            onChange={(isOn) => networkMonitor.setAirplaneMode(isOn)}
          />
          <button
            className="pill"
            disabled={!stubUrls}
            onClick={() => stubUrls && loadSampleButtons(stubUrls)}
          >
            Load sample buttons
          </button>
        </header>
      </section>
      <CarSection carDisplay={carDisplay} />
      <RequestLog stubUrls={stubUrls} />
    </>
  );
}
