import type { TFunction } from 'i18next';

import type { StubServer } from '../../dev/stub/startStubServer';
import type { PreviewPage } from '../preview/PreviewPage';

export interface SceneContext {
  app: PreviewPage;
  stub: StubServer;
  /** Translates into the language of the browser, which the app follows. */
  t: TFunction;
}

/** Maps the name of a screen, sheet, dialog or state to the steps that show it. */
export type Scenes = Record<string, (context: SceneContext) => Promise<void>>;
