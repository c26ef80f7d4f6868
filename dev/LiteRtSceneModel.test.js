import {LiteRtSceneModel} from './LiteRtSceneModel';

describe('LiteRtSceneModel.loadModel', () => {
  test('shares one load between concurrent calls', () => {
    const loadResources = jest.fn(() => new Promise(() => {}));
    const sceneModel = new LiteRtSceneModel(loadResources);

    sceneModel.loadModel();
    sceneModel.loadModel();

    expect(loadResources).toHaveBeenCalledTimes(1);
  });

  test('loads again after a failed load', async () => {
    const loadResources = jest
      .fn()
      .mockRejectedValue(new Error('fetch failed'));
    const sceneModel = new LiteRtSceneModel(loadResources);

    await expect(sceneModel.loadModel()).rejects.toThrow('fetch failed');
    await expect(sceneModel.loadModel()).rejects.toThrow('fetch failed');

    expect(loadResources).toHaveBeenCalledTimes(2);
  });
});
