import { findMatches } from '../text/findMatches.js';

// European certificates share their field codes (Directive 1999/37/EC). The codes are printed small,
// so each pattern accepts the usual misreadings. Some countries print a caption after the code.
const FIELD_LABELS = {
  plate: {
    code: 'a',
    caption: "(n\\W* |numero )?(d')?immatriculation|registration (number|mark|no)|plate",
  },
  firstRegistration: {
    code: 'b',
    caption: 'date de (la )?\\w+ (immatriculation|mise en circulation)|(date of )?first regist\\w+',
  },
  make: { code: '[d0o]b?\\W?[1il]', caption: 'marque|make' },
  model: {
    code: '[d0o]b?\\W?3',
    caption: 'denomination( commerciale)?|modele?(?! [3sxy]\\b)|commercial name',
  },
  fuel: {
    code: '[pr]\\W?3',
    caption: "(type de )?carburant|(source d')?energie|(type of )?fuel( type)?",
  },
  fiscalPower: {
    code: '[pr]\\W?[6eg]e?',
    caption: 'puissance (fiscale|administrative)( nationale)?',
  },
};

const NEXT_CODE = String.raw`\(?(?:e[.):]|e \w{15}|[a-z]\.\d|[a-z][.,]?\d(?:\.\d)? {2})`;
const VALUE = String.raw`(?<value>[a-z\d]\S*(?: (?!${NEXT_CODE})\S+)*)`;

function createPatterns({ code, caption }) {
  const captionSource = `(?:${caption})(?: \\(\\w+\\))?(?![a-z])`;
  const codeSource = `\\(?(?:${code})[.,:)]{0,2}(?: +(?:- )?${captionSource})?`;
  const labelSource = `(?:${captionSource}(?: \\((?:${code})\\))?|${codeSource})`;
  return {
    labelAndValue: new RegExp(`(?<![^ ])${labelSource}[ :.]* (?!${captionSource})${VALUE}`, 'g'),
    captionCell: new RegExp(`^(?=.*${captionSource})${labelSource}[ :]*$`),
  };
}

const PATTERNS = Object.fromEntries(
  Object.entries(FIELD_LABELS).map(([name, label]) => [name, createPatterns(label)]),
);

const isCaption = (text) =>
  Object.values(PATTERNS).some(({ captionCell }) => captionCell.test(text));

const CELL = /(?<=^| {2})(?<value>\S+(?: \S+)*)/g;

/** Returns `{ text, score, lineIndex }` of the folded text after, else under, the label of `name`. */
export function findLetteredValues(lines, name) {
  const { labelAndValue, captionCell } = PATTERNS[name];
  const cellsBelow = findMatches(lines, CELL).filter(
    ({ text, above }) => /\w/.test(text) && captionCell.test(above),
  );
  // In a row of captions, what follows one caption is the next one.
  const matchesBeside = findMatches(lines, labelAndValue).filter(
    ({ groups }) => !isCaption(groups.value),
  );
  return (matchesBeside.length > 0 ? matchesBeside : cellsBelow).map(
    ({ groups, words, lineIndex }) => {
      const valueWords = words.slice(-groups.value.split(' ').length);
      return {
        text: groups.value,
        score: Math.min(...valueWords.map(({ score }) => score)),
        lineIndex,
      };
    },
  );
}
