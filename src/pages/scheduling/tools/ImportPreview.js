import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  Column,
  EmptyState,
  SegmentedControl,
  Table,
  Text,
} from '../../../widgets/index.js';
import { formatCellPosition } from './formatCellPosition.js';
import { ImportQuestions } from './ImportQuestions.js';

const describePreview = ({ counts, problems, questions }, t) => {
  const unansweredCount = questions.filter(({ answer }) => !answer).length;
  if (unansweredCount > 0) {
    return {
      tone: 'accent',
      title: t('import.unanswered', { count: unansweredCount }),
      message: t('rotaTools.notSavedYet'),
    };
  }
  const title = ['added', 'updated', 'unchanged']
    .filter(outcome => outcome === 'added' || counts[outcome] > 0)
    .map(outcome => t(`import.count.${outcome}`, { count: counts[outcome] }))
    .join(', ');
  if (problems.length > 0) {
    const message = t('import.problemsLeftOut', { count: problems.length });
    return { tone: 'caution', title, message };
  }
  const hasChanges = counts.added + counts.updated > 0;
  const message = t(hasChanges ? 'rotaTools.notSavedYet' : 'import.noChanges');
  return { tone: 'good', title, message };
};

export const ImportPreview = ({ preview, itemsLabel, ItemsTable, onAnswer }) => {
  const { t } = useTranslation();
  const [chosenTab, setChosenTab] = useState(null);
  const { items, problems, questions, unusedHeadings } = preview;

  const tabs = [
    questions.length > 0 && { value: 'questions', label: t('import.questions') },
    problems.length > 0 && { value: 'problems', label: t('import.problems') },
    { value: 'items', label: itemsLabel },
  ].filter(Boolean);
  const tab = (tabs.find(({ value }) => value === chosenTab) ?? tabs[0]).value;

  const problemColumn = {
    key: 'problem',
    title: t('import.problemsHint'),
    render: ({ code, text }) => t(`import.problem.${code}`, { text }),
    getDetail: problem => formatCellPosition(problem, t),
  };

  return (
    <>
      <Banner {...describePreview(preview, t)} />
      {unusedHeadings.length > 0 && (
        <Column>
          <Text variant="caption" numberOfLines={2}>
            {t('import.unusedHeadings', { headings: unusedHeadings.join(', ') })}
          </Text>
        </Column>
      )}
      {tabs.length > 1 && <SegmentedControl options={tabs} value={tab} onChange={setChosenTab} />}
      {tab === 'questions' && <ImportQuestions questions={questions} onAnswer={onAnswer} />}
      {tab === 'problems' && <Table scroll columns={[problemColumn]} rows={problems} />}
      {tab === 'items' && <ItemsTable items={items} />}
      {tab === 'items' && items.length === 0 && (
        <Card>
          <EmptyState icon="sheet" title={t('import.empty')} message={t('import.emptyHint')} />
        </Card>
      )}
    </>
  );
};
