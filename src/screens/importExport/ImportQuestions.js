import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { parseDateCell } from '../../../domain/import/dateCells';
import { parseNumberCell } from '../../../domain/import/numberCells';
import { Card } from '../../components/Card';
import { CurrencySheet } from '../../components/form/CurrencySheet';
import { Field } from '../../components/form/Field';
import { PressableField } from '../../components/form/PressableField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { Section } from './Section';

const DISTANCE_LABELS = { km: 'Kilometres', mi: 'Miles' };
const VOLUME_LABELS = { l: 'Litres', usGal: 'US gal', ukGal: 'UK gal' };
const DATE_ORDER_LABELS = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };
const SEPARATOR_LABELS = { '.': 'Point', ',': 'Comma' };

const CHOICE_QUESTIONS = {
  distanceUnit: { label: 'Distances are in', labels: DISTANCE_LABELS },
  volumeUnit: { label: 'Fuel is in', labels: VOLUME_LABELS },
  dateOrder: {
    label: 'Dates are written',
    labels: DATE_ORDER_LABELS,
    readExample(example, dateOrder, formatter) {
      const date = parseDateCell(example, dateOrder);
      return date ? formatter.formatCalendarDate(date, { dateStyle: 'long' }) : 'no date';
    },
  },
  decimalSeparator: {
    label: 'Decimals follow a',
    labels: SEPARATOR_LABELS,
    readExample(example, separator) {
      const { value } = parseNumberCell(example, separator);
      return Number.isInteger(value) ? value : `about ${Math.round(value)}`;
    },
  },
};

function ChoiceQuestion({ question, answer, onAnswer }) {
  const formatter = useFormatter();
  const { name, options, example } = question;
  const { label, labels, readExample } = CHOICE_QUESTIONS[name];
  return (
    <Field
      label={label}
      hint={example && `“${example}” is read as ${readExample(example, answer, formatter)}.`}
    >
      <SegmentedControl
        label={label}
        options={options.map((value) => ({ value, label: labels[value] }))}
        value={answer}
        onChange={onAnswer}
      />
    </Field>
  );
}

function CurrencyQuestion({ answer, onAnswer }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableField label="Amounts are in" text={answer} onPress={() => setIsOpen(true)} />
      <CurrencySheet
        isOpen={isOpen}
        value={answer}
        onSelect={onAnswer}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Asks the `questions` that a file leaves open. */
export function ImportQuestions({ questions, answers, onAnswer }) {
  if (questions.length === 0) return null;
  return (
    <Section title="The file doesn’t say">
      <Card style={styles.card}>
        {questions.map((question) => {
          const Question = question.name === 'currency' ? CurrencyQuestion : ChoiceQuestion;
          return (
            <Question
              key={question.name}
              question={question}
              answer={answers[question.name]}
              onAnswer={(answer) => onAnswer(question.name, answer)}
            />
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
