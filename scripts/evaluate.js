import path from 'node:path';
import {parseArgs} from 'node:util';
import {analyzePhoto} from '../src/domain/analysis/analyzePhoto';
import {createSceneInput} from '../src/domain/analysis/sceneInput';
import {getScenePredictions} from '../src/domain/analysis/scenes';
import {rankForArchetypes} from './evaluation/archetypeMatches';
import {formatJsonReport} from './evaluation/jsonReport';
import {readLabels} from './evaluation/labels';
import {comparePaletteErrors} from './evaluation/paletteError';
import {formatTextReport} from './evaluation/textReport';
import {decodeImage, listImageFiles} from './lib/decodeImage';
import {createNodeSceneModel} from './lib/nodeSceneModel';

async function scanFile(filePath, sceneModel) {
  try {
    const image = await decodeImage(filePath);
    const probabilities = await sceneModel.classifyScene(
      createSceneInput(image),
    );
    const analysis = analyzePhoto(image, probabilities);
    return {
      image,
      analysis,
      scenes: getScenePredictions(probabilities),
      matches: rankForArchetypes(analysis, null),
    };
  } catch (error) {
    return {error: error.message.split('\n')[0]};
  }
}

async function runEvaluation() {
  const {values: options, positionals} = parseArgs({
    options: {json: {type: 'boolean'}},
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error('usage: npm run evaluate -- DIRECTORY [--json]');
  }
  const [directory] = positionals;
  const files = listImageFiles(directory);
  const labelsByFile = readLabels(directory);
  const sceneModel = createNodeSceneModel();
  await sceneModel.loadModel();

  const scans = [];
  for (const file of files) {
    const {image, ...scan} = await scanFile(
      path.join(directory, file),
      sceneModel,
    );
    const labels = labelsByFile.get(file);
    if (image && labels && !options.json) {
      scan.paletteErrors = await comparePaletteErrors(
        image,
        scan.analysis.paletteHex,
      );
    }
    scans.push({file, labels, ...scan});
  }
  console.log(options.json ? formatJsonReport(scans) : formatTextReport(scans));
}

runEvaluation().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
