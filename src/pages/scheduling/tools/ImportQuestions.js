import keyBy from 'lodash/keyBy.js';
import union from 'lodash/union.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatWallTimes } from '../../../../domain/scheduling/index.js';
import { ANSWERS } from '../../../../domain/scheduling/tools/schemas.js';
import { useFormats } from '../../../hooks/index.js';
import { selectDepartments, selectUsers } from '../../../selectors/index.js';
import { selectShiftTypes } from '../../../selectors/scheduling/index.js';
import { Button, OptionSheet, Table, Tag } from '../../../widgets/index.js';
import { formatCellPosition } from './formatCellPosition.js';

/** The preview's questions. `onAnswer` receives a list of `{ key, value }`. */
export const ImportQuestions = ({ questions, onAnswer }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const [openQuestion, setOpenQuestion] = useState(null);
  const recordsByKind = {
    person: useSelector(selectUsers),
    department: useSelector(selectDepartments),
    shiftType: useSelector(selectShiftTypes),
  };
  const recordsById = keyBy(Object.values(recordsByKind).flat(), 'id');

  const formatQuestion = ({ kind, text }) =>
    text ? t(`import.question.${kind}`, { text }) : t('import.question.missingRole');

  const formatAnswer = ({ kind }, value) => {
    if (kind === 'dateOrder' || Object.values(ANSWERS).includes(value))
      return t(`import.answer.${value}`);
    if (kind === 'role') return t(`roles.${value}`);
    if (kind === 'date') return formatDate(value, 'full');
    return kind === 'times' ? value : (recordsById[value]?.name ?? '');
  };

  const listOptions = question =>
    union(
      question.options,
      recordsByKind[question.kind]?.map(({ id }) => id)
    ).map(value => {
      const { email, startTime, endTime } = recordsById[value] ?? {};
      return {
        value,
        label: formatAnswer(question, value),
        detail: startTime ? formatWallTimes({ startTime, endTime }) : email,
      };
    });

  const renderAnswer = question => {
    const { answer, suggestion } = question;
    if (answer) return <Tag tone="good" label={formatAnswer(question, answer)} />;
    const label = suggestion
      ? t('import.suggestion', { answer: formatAnswer(question, suggestion) })
      : t('form.choose');
    return <Tag tone="accent" label={label} />;
  };

  const columns = [
    {
      key: 'question',
      title: t('import.question'),
      flex: 3,
      render: formatQuestion,
      getDetail: question => formatCellPosition(question, t),
    },
    { key: 'answer', title: t('import.answer'), flex: 2, align: 'right', render: renderAnswer },
  ];
  const suggestedAnswers = questions
    .filter(({ answer, suggestion }) => !answer && suggestion)
    .map(({ key, suggestion }) => ({ key, value: suggestion }));

  const handleSelect = value => {
    onAnswer([{ key: openQuestion.key, value }]);
    setOpenQuestion(null);
  };

  return (
    <>
      <Table scroll columns={columns} rows={questions} onRowPress={setOpenQuestion} />
      {suggestedAnswers.length > 0 && (
        <Button
          icon="check-check"
          label={t('import.acceptSuggestions', { count: suggestedAnswers.length })}
          onPress={() => onAnswer(suggestedAnswers)}
        />
      )}
      {openQuestion && (
        <OptionSheet
          title={formatQuestion(openQuestion)}
          options={listOptions(openQuestion)}
          selectedValues={[openQuestion.answer]}
          onSelect={handleSelect}
          onClose={() => setOpenQuestion(null)}
        />
      )}
    </>
  );
};
