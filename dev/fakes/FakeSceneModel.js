import SCENE_LABELS from '../../src/data/sceneLabels.json';

/** Classifies every photo as `sceneLabel`. */
export class FakeSceneModel {
  sceneLabel = 'other';

  async loadModel() {}

  async classifyScene() {
    await this.loadModel();
    return SCENE_LABELS.map(label => (label === this.sceneLabel ? 1 : 0));
  }
}
