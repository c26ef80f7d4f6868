import path from 'node:path';
import {QUIZ_QUESTIONS} from '../../src/data/quiz';

// A Friday morning, so that no run crosses midnight.
export const START_TIME = Date.parse('2027-06-11T09:41:00Z');
const QUIZ_ANSWERS = [1, 2, 0, 1, 3, 1];
const PROFILE_TIMEOUT_MS = 240000;

export const CORRUPT_PHOTO = {
  name: 'corrupt.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

export function getSamplePath(sampleName) {
  return path.join(__dirname, '../../dev/samples', `${sampleName}.jpg`);
}

/** Operates the preview as a user does: by roles and labels, and through the dev panel. */
export class AppDriver {
  constructor(page) {
    this.page = page;
    this.phone = page.getByRole('main');
    this.panel = page.getByRole('complementary', {name: 'Dev panel'});
    this.matchCards = page.getByTestId('match-card').filter({visible: true});
    this.tiles = page.getByTestId('fragrance-tile').filter({visible: true});
  }

  async launchPreview() {
    await this.page.addInitScript(offsetMs => {
      localStorage['clock:offsetMs'] ??= offsetMs;
    }, START_TIME - Date.now());
    await this.page.goto('/');
  }

  /** A string `name` must match exactly. */
  getControl(role, name) {
    return this.page.getByRole(role, {name, exact: true}).first();
  }

  getText(text) {
    return this.page
      .locator('main, [role=dialog]')
      .getByText(text)
      .filter({visible: true})
      .first();
  }

  tapButton(name) {
    return this.getControl('button', name).click();
  }

  selectRadio(name) {
    return this.getControl('radio', name).click();
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  selectPanelOption(label, option) {
    return this.panel.getByLabel(label, {exact: true}).selectOption(option);
  }

  setPanelCheckbox(label, isChecked) {
    return this.panel.getByLabel(label).setChecked(isChecked);
  }

  async loadProfile(buttonName) {
    await this.getControl('button', buttonName).click({
      timeout: PROFILE_TIMEOUT_MS,
    });
    await this.getControl('tab', 'Home').waitFor({timeout: PROFILE_TIMEOUT_MS});
  }

  async answerQuiz(onAnswer) {
    for (const [index, {id, options}] of QUIZ_QUESTIONS.entries()) {
      await this.selectRadio(options[QUIZ_ANSWERS[index]].label);
      await onAnswer?.(id);
      await this.tapButton('Continue');
    }
  }

  async completeOnboarding() {
    await this.answerQuiz();
    await this.tapButton('Start exploring');
  }

  /** From Capture. */
  async openLibrary() {
    await this.page
      .locator('body[data-scene-model=loaded]')
      .waitFor({state: 'attached'});
    await this.tapButton('Choose from library');
  }

  /** From Capture. `file` is a path or a Playwright file payload. */
  async choosePhoto(file) {
    await this.openLibrary();
    await this.page.getByLabel('Photo file').setInputFiles(file);
  }

  /** From Home to Results. */
  async scanPhoto(file = getSamplePath('coffee')) {
    await this.tapButton(/^Scan a photo/);
    await this.choosePhoto(file);
    await this.tapButton('Find my scents');
    await this.matchCards.first().waitFor();
  }

  /** From Home, and back to it. */
  async scanSamples(sampleNames) {
    for (const sampleName of sampleNames) {
      await this.scanPhoto(getSamplePath(sampleName));
      await this.tapButton('Back');
    }
  }

  /** From Results. */
  async saveMatches(matchCount) {
    for (let index = 0; index < matchCount; index++) {
      await this.matchCards
        .nth(index)
        .getByRole('button', {name: /^Save /})
        .click();
    }
  }

  /** From Home, and back to it. */
  async purchasePro() {
    await this.tapButton('Settings');
    await this.tapButton(/^Free plan/);
    await this.tapButton('Start 7-day free trial');
    await this.getText('Yearly plan').waitFor();
    await this.tapButton('Back');
  }

  async swipeFirstWardrobeItem(distance) {
    const {x, y, width, height} = await this.page
      .getByTestId('wardrobe-item')
      .first()
      .boundingBox();
    const startX = x + width - 10;
    await this.page.mouse.move(startX, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(startX - distance, y + height / 2, {steps: 12});
    await this.page.mouse.up();
  }

  /** Returns the label of every tile, and the highest number of tiles mounted at once. */
  scrollThroughAtlas() {
    return this.page.getByTestId('atlas-grid').evaluate(async grid => {
      const labelsByPosition = new Map();
      let maxTileCount = 0;
      let isAtEnd = false;

      while (!isAtEnd) {
        await new Promise(resolve => setTimeout(resolve, 30));
        const viewport = grid.getBoundingClientRect();
        const tiles = [
          ...grid.querySelectorAll('[data-testid=fragrance-tile]'),
        ];
        maxTileCount = Math.max(maxTileCount, tiles.length);
        for (const tile of tiles) {
          const {x, y} = tile.getBoundingClientRect();
          if (y > viewport.top && y < viewport.bottom) {
            labelsByPosition.set(
              `${x},${Math.round(y + grid.scrollTop)}`,
              tile.ariaLabel,
            );
          }
        }
        const isViewportFilled =
          tiles.at(-1).parentElement.getBoundingClientRect().bottom >=
          viewport.bottom - 1;
        if (isViewportFilled) {
          isAtEnd = grid.scrollTop + viewport.height >= grid.scrollHeight - 1;
          grid.scrollTop += viewport.height / 2;
        }
      }
      return {labels: [...labelsByPosition.values()], maxTileCount};
    });
  }

  /** Returns `{name, score}` for each card on Results. */
  async readMatches() {
    const labels = await this.matchCards
      .getByRole('button', {name: /Vibe Score/})
      .evaluateAll(elements => elements.map(element => element.ariaLabel));
    return labels.map(label => {
      const [, name, score] = label.match(/^(.*), Vibe Score (\d+)/);
      return {name, score: Number(score)};
    });
  }
}
