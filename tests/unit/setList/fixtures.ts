import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/setList');

function readFixture(fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

/** Returns the model-labelled cases of single notations. */
export function readNotationCases() {
  return JSON.parse(readFixture('notations.json'));
}

/** Returns the model-labelled whole pastes: "=== case id", the text, "=== expected", the outline. */
export function readPasteCases() {
  const fileNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.txt'));
  return fileNames.flatMap((fileName) =>
    readFixture(fileName)
      .split(/^=== case /m)
      .slice(1)
      .map((block) => {
        const [input, outline] = block.split('\n=== expected\n');
        const [id, ...lines] = input.split('\n');
        return {
          fileName,
          id,
          text: lines.join('\n'),
          outline: outline.split('\n').filter(Boolean),
        };
      }),
  );
}
