import { dashboardScenes } from './dashboardScenes';
import { detailScenes } from './detailScenes';
import { editorScenes } from './editorScenes';
import { settingsScenes } from './settingsScenes';

export const ALL_SCENES = Object.entries({
  ...dashboardScenes,
  ...editorScenes,
  ...detailScenes,
  ...settingsScenes,
});
