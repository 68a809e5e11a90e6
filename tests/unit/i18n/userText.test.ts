import { readdirSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/core/language';
import { expandWorkout } from '@/core/workout/expandWorkout';
import { t } from '@/i18n';
import { formatPhrase } from '@/i18n/formatPhrase';

import { buildSetStep } from '../../support/steps';

const PLACEHOLDER = /{{(\w+)}}/g;
const UI_DIRECTORY = path.dirname(require.resolve('@/i18n/ui/common'));

/** Lists `[key, template]` for each message of a nested resource. */
function listMessages(resource, keyPrefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : listMessages(value, `${keyPrefix}${name}.`),
  );
}

const { common, ...sections } = Object.assign(
  {},
  ...readdirSync(UI_DIRECTORY).map((fileName) =>
    jest.requireActual(path.join(UI_DIRECTORY, fileName)),
  ),
);

describe.each(['{{x}}', '{{total}} {{-label}}', '$t(app.name)', "$& $1 $$ $'", '<b>A/B & "C"'])(
  'user text %s',
  (userText) => {
    it('stays text in every message', () => {
      for (const [key, template] of listMessages({ ...common, ...sections })) {
        const names = [...template.matchAll(PLACEHOLDER)].map(([, name]) => name);
        const values = Object.fromEntries(names.map((name) => [name, `${name} ${userText}`]));

        expect(t(key, values)).toBe(template.replace(PLACEHOLDER, (_match, name) => values[name]));
      }
    });

    it('stays text in a combo', () => {
      const combo = { id: 'own', text: userText.replace('-', '') };

      expect(formatPhrase({ type: 'combo', combo }, 'en')).toBe(combo.text);
    });

    it('stays text in a spoken label and load', () => {
      const [segment] = expandWorkout([buildSetStep({ label: userText, load: userText })]);

      for (const language of LANGUAGES) {
        for (const type of ['segmentStart', 'upNext']) {
          expect(formatPhrase({ type, segment }, language).split(userText)).toHaveLength(3);
        }
      }
    });
  },
);
