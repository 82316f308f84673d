import { Column, Table, Text } from '../../../widgets/index.js';

/** A small picture of a spreadsheet. In `text`, semicolons separate rows and commas cells. */
export const ExampleTable = ({ title, text }) => {
  const [headings, ...rows] = text.split(';').map(line => line.split(','));
  const columns = headings.map((heading, index) => ({
    key: heading,
    title: heading,
    flex: Math.max(heading.length, ...rows.map(cells => cells[index].length)),
    render: ({ cells }) => <Text variant="caption">{cells[index]}</Text>,
  }));
  return (
    <Column gap="xs">
      <Text variant="label">{title}</Text>
      <Table columns={columns} rows={rows.map((cells, id) => ({ id, cells }))} />
    </Column>
  );
};
